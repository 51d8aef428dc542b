import { buildExpense, buildFile, buildReceiptReading } from '@test/builders/request';
import { type ApiAnswer, failConnection } from '@test/fake-api';
import { PHOTO_URI } from '@test/fake-views';
import { pressButton } from '@test/interactions';
import { advanceTime, type RenderOptions, renderScreen } from '@test/render';
import { act, screen, userEvent } from '@testing-library/react-native';

const PENDING_READING = buildReceiptReading({ status: 'pending' });
const READING = buildReceiptReading({
  merchant: 'Café Central',
  date: '2027-01-05',
  total: '42.50',
  currency: 'GBP',
  confidence: 0.9,
});

function openForm(reading: ApiAnswer = READING, options: RenderOptions = {}) {
  const routes = {
    'POST /files': buildFile(),
    'POST /receipt-readings': PENDING_READING,
    'GET /receipt-readings/{id}': reading,
    'POST /expenses': buildExpense(),
  };
  return renderScreen('ExpenseForm', {}, { routes, ...options });
}

async function photographReceipt(reading: ApiAnswer = READING) {
  const phone = await openForm(reading);
  await pressButton('Take a photo');
  await screen.findByText('Reading receipt');
  await advanceTime(1000);
  return phone;
}

async function sendAsMeal() {
  await userEvent.press(screen.getByRole('radio', { name: 'Meals' }));
  await pressButton('Send for approval');
}

test('the photo is compressed to 2 MB', async () => {
  const { adapters } = await photographReceipt();

  expect(adapters.files.compressImage).toHaveBeenCalledWith(PHOTO_URI, 2_000_000);
});

test('a read receipt is sent with its values', async () => {
  const { api } = await photographReceipt();

  await sendAsMeal();

  expect(api.getRequests('POST /expenses')[0]?.body).toMatchObject({
    receiptKey: 'file-1',
    merchant: 'Café Central',
    spentOn: '2027-01-05',
    total: '42.50',
    currency: 'GBP',
    category: 'meals',
    ocrConfidence: 0.9,
  });
});

test('a reading fills only the fields that the worker has not typed in', async () => {
  const { api } = await photographReceipt(PENDING_READING);
  await userEvent.type(screen.getByLabelText('Total'), '40');

  api.setRoutes({ 'GET /receipt-readings/{id}': READING });
  await advanceTime(1000);

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('40');
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Café Central');
});

test('an unsure field is marked Check this', async () => {
  await photographReceipt({ ...READING, unsureFields: ['date'] });

  expect(screen.getByText('Check this')).toBeOnTheScreen();
  expect(screen.getByHintText('Check this')).toHaveAccessibleName(/^Date:/);
});

test('correcting an unsure field removes its mark', async () => {
  await photographReceipt({ ...READING, unsureFields: ['total'] });

  await userEvent.paste(screen.getByLabelText('Total'), '42.60');

  expect(screen.queryByText('Check this')).toBeNull();
});

test('a reading has not timed out after 19 s', async () => {
  await photographReceipt(PENDING_READING);

  await advanceTime(18_000);

  expect(screen.getByText('Reading receipt')).toBeOnTheScreen();
});

test('a reading times out after 20 s', async () => {
  await photographReceipt(PENDING_READING);

  await advanceTime(20_000);

  expect(screen.getByText('Couldn’t read it')).toBeOnTheScreen();
});

test.each([
  ['a failed reading', buildReceiptReading({ status: 'failed' })],
  ['a photo that is no receipt', buildReceiptReading()],
  ['a lost connection', failConnection],
])('%s asks the worker to type the details', async (_name, reading) => {
  await photographReceipt(reading);

  expect(screen.getByText(/Type the details below/)).toBeOnTheScreen();
});

test('a total with a decimal comma is sent with a point', async () => {
  const { api } = await photographReceipt();
  await userEvent.paste(screen.getByLabelText('Total'), '18,40');

  await sendAsMeal();

  expect(api.getRequests('POST /expenses')).toMatchObject([{ body: { total: '18.40' } }]);
});

test.each(['0', '10000.01', 'abc'])('a total of %s is refused in place', async (total) => {
  await photographReceipt();
  await userEvent.paste(screen.getByLabelText('Total'), total);

  await sendAsMeal();

  expect(await screen.findByText(/above 0 and no more than 10,000/)).toBeOnTheScreen();
});

test('a missing category is refused in place', async () => {
  await photographReceipt();

  await pressButton('Send for approval');

  expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
});

test('without camera access the receipt comes from the gallery', async () => {
  await openForm(READING, { hasCameraAccess: false });
  await screen.findByText('Camera access is off');

  await pressButton('Choose from gallery');

  expect(await screen.findByText('Receipt read')).toBeOnTheScreen();
});

test('a photo taken offline is uploaded and read on reconnection', async () => {
  const { updateDevice } = await openForm(READING, { isOnline: false });
  await pressButton('Take a photo');
  await screen.findByText('Not uploaded yet');

  await updateDevice({ isOnline: true });

  expect(await screen.findByText('Receipt read')).toBeOnTheScreen();
});

test('a draft keeps a photo that was taken offline', async () => {
  const { navigation, updateDevice } = await openForm(READING, { isOnline: false });
  await pressButton('Take a photo');
  await screen.findByText('Not uploaded yet');
  await pressButton('Back');
  await updateDevice({ isOnline: true });

  await act(async () => navigation.navigate('ExpenseForm', {}));

  expect(await screen.findByText('Receipt read')).toBeOnTheScreen();
});

test('a retake replaces the values of the first reading', async () => {
  const { api } = await photographReceipt();
  api.setRoutes({
    'POST /files': buildFile({ key: 'file-2' }),
    'GET /receipt-readings/{id}': buildReceiptReading({ total: '9.90' }),
  });

  await pressButton('Retake');
  await pressButton('Take a photo');

  expect(await screen.findByDisplayValue('9.90')).toBeOnTheScreen();
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('');
});

test('a cancelled retake keeps the form', async () => {
  await photographReceipt();
  await pressButton('Retake');

  await pressButton('Back');

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('42.50');
});
