import { format } from 'date-fns/format';

export const PHOTO_SIZE_PX = { width: 900, height: 1400 };

const PAPER_WIDTH_PX = 560;
const PAPER_HEIGHT_PX = 860;
const TEXT_HALF_WIDTH_PX = 235;
const LINE_HEIGHT_PX = 46;

const ITEMS = [
  ['2 Lunch menu', '29.00'],
  ['2 Cappuccino', '7.60'],
  ['1 Apple strudel', '5.90'],
] as const;

function drawPaper(context: CanvasRenderingContext2D): void {
  context.fillStyle = '#57534E';
  context.fillRect(0, 0, PHOTO_SIZE_PX.width, PHOTO_SIZE_PX.height);
  context.translate(PHOTO_SIZE_PX.width / 2, PHOTO_SIZE_PX.height / 2);
  context.rotate(-0.02);
  context.translate(0, -PAPER_HEIGHT_PX / 2);
  context.fillStyle = '#FBFAF6';
  context.fillRect(-PAPER_WIDTH_PX / 2, 0, PAPER_WIDTH_PX, PAPER_HEIGHT_PX);
}

function advanceLine(context: CanvasRenderingContext2D): void {
  context.translate(0, LINE_HEIGHT_PX);
}

function drawCentredLine(context: CanvasRenderingContext2D, text: string, font = '26px'): void {
  advanceLine(context);
  context.font = `${font} sans-serif`;
  context.textAlign = 'center';
  context.fillText(text, 0, 0);
}

function drawAmountLine(
  context: CanvasRenderingContext2D,
  [label, amount]: readonly [string, string],
  font = '28px',
): void {
  advanceLine(context);
  context.font = `${font} sans-serif`;
  context.textAlign = 'left';
  context.fillText(label, -TEXT_HALF_WIDTH_PX, 0);
  context.textAlign = 'right';
  context.fillText(amount, TEXT_HALF_WIDTH_PX, 0);
}

function drawRule(context: CanvasRenderingContext2D): void {
  advanceLine(context);
  context.fillRect(-TEXT_HALF_WIDTH_PX, -12, TEXT_HALF_WIDTH_PX * 2, 1);
}

/** Draws today's receipt from Café Central for 42.50 EUR. */
export function drawReceiptPhoto(context: CanvasRenderingContext2D): void {
  context.reset();
  context.direction = 'ltr';
  drawPaper(context);
  context.fillStyle = '#1C1917';
  advanceLine(context);
  drawCentredLine(context, 'Café Central', 'bold 50px');
  drawCentredLine(context, '14 Market Street');
  drawCentredLine(context, format(new Date(), 'yyyy-MM-dd'));
  drawRule(context);
  ITEMS.forEach((item) => drawAmountLine(context, item));
  drawRule(context);
  drawAmountLine(context, ['TOTAL', '42.50 EUR'], 'bold 36px');
  drawAmountLine(context, ['Card', '42.50']);
  drawRule(context);
  drawAmountLine(context, ['Net', '38.64']);
  drawAmountLine(context, ['VAT 10%', '3.86']);
  advanceLine(context);
  drawCentredLine(context, 'Thank you for your visit');
}
