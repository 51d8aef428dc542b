import { hasBuildFeature } from '@/adapters/native/build-features';
import { crashReports } from '@/adapters/native/crash-reports';

const mockCrashlytics = { getCrashlytics: jest.fn(() => 'instance'), recordError: jest.fn() };
const mockImportLibrary = jest.fn(() => mockCrashlytics);

jest.mock('@/adapters/native/build-features');
jest.mock('@react-native-firebase/crashlytics', () => mockImportLibrary());

beforeEach(() => {
  jest.resetModules();
});

test('a build without Firebase never imports the library', () => {
  jest.mocked(hasBuildFeature).mockReturnValue(false);

  crashReports.startReporting();
  crashReports.recordError(new Error('Render failed'));

  expect(mockImportLibrary).not.toHaveBeenCalled();
});

test('starting creates the instance that installs the error handlers', () => {
  jest.mocked(hasBuildFeature).mockReturnValue(true);

  crashReports.startReporting();

  expect(mockCrashlytics.getCrashlytics).toHaveBeenCalledTimes(1);
});

test('an error is recorded', () => {
  jest.mocked(hasBuildFeature).mockReturnValue(true);
  const error = new Error('Render failed');

  crashReports.recordError(error);

  expect(mockCrashlytics.recordError).toHaveBeenCalledWith('instance', error);
});
