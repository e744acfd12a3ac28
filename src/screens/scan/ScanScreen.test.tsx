import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { read } from '../../db/connection';
import { Camera, cameraIsOn, moveApp, PERMISSIONS, runningCamera } from '../../testing/cameraStandIn';
import { setOnline } from '../../testing/networkStandIn';
import { renderApp, setDiskFull, tap } from '../../testing/renderApp';
import { storedRows } from '../../testing/storedRows';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));

type Permission = keyof typeof PERMISSIONS;
const permissionIs = (state: Permission) =>
  Camera.getCameraPermissionsAsync.mockResolvedValue(PERMISSIONS[state]);
const userAnswers = (state: Permission) =>
  Camera.requestCameraPermissionsAsync.mockImplementation(async () => {
    permissionIs(state);
    return PERMISSIONS[state];
  });

const storedCodes = async () => (await storedRows('scans')).map((scan) => scan.barcode);
const barcodeField = () => screen.getByLabelText('Type a barcode or a food');

/** As on a phone, the transaction still begins. */
const NO_ROOM_FOR_A_SCAN = `CREATE TEMP TRIGGER noRoom BEFORE INSERT ON scans
  BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`;

const isAndroid = Platform.OS === 'android';
const IN_FRAME = { origin: { x: 100, y: 240 }, size: { width: 150, height: 20 } };

/** Pictures in a row, as this platform reports them. Android's `data` has no separators, and its `raw` has. */
async function holdUp(
  data: string,
  { type = '', bounds = IN_FRAME, pictures = 5, camera = runningCamera } = {},
) {
  await camera();
  const report = {
    type: type || (data.length === 12 && isAndroid ? 'upc_a' : 'ean13'),
    bounds,
    ...(isAndroid ? { data: data.replace(/\x1d/g, ''), raw: data } : { data }),
  };
  for (let picture = 0; picture < pictures; picture += 1)
    await act(async () => {
      screen.queryByTestId('camera')?.props.onBarcodeScanned(report);
      await new Promise((resolve) => setTimeout(resolve, 33));
    });
}

const cameraUnderVerdict = () => screen.findByTestId('camera', {}, { timeout: 10_000 });

beforeEach(() => {
  jest.clearAllMocks();
  permissionIs('granted');
  setOnline(true);
});

describe('permission', () => {
  test('not asked: opening Scan asks, and a yes starts the camera', async () => {
    permissionIs('notAsked');
    userAnswers('granted');
    await renderApp();
    await runningCamera();
    expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('denied: explains, keeps typing in reach, and asks again only on a tap', async () => {
    permissionIs('notAsked');
    userAnswers('denied');
    await renderApp();
    await screen.findByText('Scanning needs the camera');
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
    expect(barcodeField()).toBeTruthy();
    await moveApp('background');
    await moveApp('active');
    expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);

    userAnswers('granted');
    await tap('Allow the camera');
    await runningCamera();
  });

  test('blocked: only the settings are offered', async () => {
    permissionIs('blocked');
    await renderApp();
    await tap('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Allow the camera')).toBeNull();
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('granted in the settings: the camera starts on coming back', async () => {
    permissionIs('blocked');
    await renderApp();
    await screen.findByText('The camera is turned off for this app');
    await moveApp('background');
    permissionIs('granted');
    await moveApp('active');
    expect(await runningCamera()).toBeTruthy();
  });

  test('no camera: says so, keeps typing in reach, and can try again', async () => {
    userAnswers('granted');
    await renderApp();
    fireEvent(await runningCamera(), 'mountError', { message: 'Camera could not be started' });
    await screen.findByText('No camera is available');
    expect(barcodeField()).toBeTruthy();
    await tap('Try again');
    await runningCamera();
  });
});

test('the camera and its torch stop in the background and off the tab', async () => {
  await renderApp();
  await runningCamera();
  await tap('Torch', 'switch');
  expect((await runningCamera()).props.enableTorch).toBe(true);
  await moveApp('background');
  expect(cameraIsOn()).toBe(false);
  await moveApp('active');
  expect((await runningCamera()).props.enableTorch).toBe(false);
  await tap('Profile', 'tab');
  expect(cameraIsOn()).toBe(false);
});

test('a product held up gives one tick and one scan, also after coming back to it', async () => {
  await renderApp();
  await holdUp('9520001000010');
  await screen.findByTestId('verdict');
  await tap('Back');
  await holdUp('9520001000010');
  await screen.findByText('You just scanned this product');
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(await storedCodes()).toEqual(['09520001000010']);
});

test("Scan's camera runs again after a verdict that had its own camera on", async () => {
  await renderApp();
  await holdUp('9520001000010');
  await screen.findByTestId('verdict');
  await cameraUnderVerdict();
  await tap('Back');
  expect(await runningCamera()).toBeTruthy();
});

test.each([
  ['upc_e', '04252614', '00042100005264'],
  ['ean8', '01234565', '00000001234565'],
  ['qr', 'https://id.gs1.org/01/09520001000010/10/A1', '09520001000010'],
  ['datamatrix', '\x1d10A1\x1d0109520001000010', '09520001000010'],
])('a code of the type %s gives its product', async (type, data, key) => {
  await renderApp();
  expect((await runningCamera()).props.barcodeScannerSettings.barcodeTypes).toContain(type);
  await holdUp(data, { type });
  expect(await storedCodes()).toEqual([key]);
});

test("any other QR code is ignored, and can't hide the barcode where a picture gives only one code", async () => {
  await renderApp();
  await holdUp('9520001000010', { type: 'qr', pictures: 10 });
  expect(await storedCodes()).toEqual([]);
  const { barcodeTypes } = (await runningCamera()).props.barcodeScannerSettings;
  expect(barcodeTypes.includes('qr')).toBe(!isAndroid);
});

test('an iPhone zooms in, so that it is held far enough away to focus', async () => {
  await renderApp();
  expect(150 ** (await runningCamera()).props.zoom).toBeCloseTo(isAndroid ? 1 : 1.8, 1);
});

test("only on Android may upright bars above the frame be a sideways phone's, at the frame's end", async () => {
  await renderApp();
  await holdUp('9520001000010', { bounds: { origin: { x: 145, y: 30 }, size: { width: 60, height: 120 } } });
  expect(await storedCodes()).toHaveLength(isAndroid ? 1 : 0);
});

test('a book and a coupon are explained and not stored, and ingredient mode reads no codes', async () => {
  await renderApp();
  await holdUp('9780306406157');
  await screen.findByText(/belongs to a book/);
  await holdUp('9912345678909');
  await screen.findByText(/belongs to a coupon/);
  await tap('Ingredient list', 'radio');
  await holdUp('9520001000010');
  expect(await storedCodes()).toEqual([]);
});

test('a reading that cannot be stored says so, and can be tried again', async () => {
  await renderApp();
  await setDiskFull(true);
  await holdUp('9520001000010');
  await screen.findByText(/couldn't be saved/);
  await setDiskFull(false);
  await holdUp('9520001000010');
  await tap('Scan it again');
  expect(await storedCodes()).toEqual(['09520001000010']);
});

test('no verdict shows for a scan that the disk had no room for', async () => {
  await renderApp();
  await read((db) => db.execAsync(NO_ROOM_FOR_A_SCAN));
  await holdUp('9520001000010');
  await screen.findByText(/couldn't be saved/);
  await read((db) => db.execAsync('DROP TRIGGER noRoom'));
  expect(screen.queryByTestId('verdict')).toBeNull();
});

test('what is wrong with a typed code is named, and nothing is stored', async () => {
  await renderApp();
  const faults = {
    '': /or the digits under/,
    '952 000': /8, 12 or 13 digits, and this has 6/,
    '9520001000011': /check digit/,
    '952OOO1000010': /only digits/,
    '978-0-306-40615-7': /belongs to a book/,
  };
  for (const [typed, message] of Object.entries(faults)) {
    fireEvent.changeText(barcodeField(), typed);
    await tap('Look up');
    expect(screen.getByText(message)).toBeTruthy();
  }
  expect(await storedCodes()).toEqual([]);
});

test('a typed code that cannot be stored stays in its field', async () => {
  await renderApp();
  await setDiskFull(true);
  fireEvent.changeText(barcodeField(), '9 520001 000010');
  await tap('Look up');
  await screen.findByText(/couldn't be saved/);
  expect(barcodeField().props.value).toBe('9 520001 000010');
});

describe('a new product', () => {
  const NEW = '036000291452';
  const KEY = `00${NEW}`;

  async function typeList() {
    await tap('Type or paste the ingredients');
    fireEvent.changeText(await screen.findByLabelText('Ingredients'), 'rice, salt');
    await tap('Analyse');
    await screen.findByTestId('verdict');
    return (await storedRows('scans')).find(({ status }) => status === 'ready')?.barcode;
  }

  test('keeps the camera on and asks for its list, which stays attached through the toggle', async () => {
    await renderApp();
    await holdUp(NEW);
    await screen.findByText('New to the app');
    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeTruthy();
    await tap('Barcode', 'radio');
    await tap('Ingredient list', 'radio');
    expect(await typeList()).toBe(KEY);
    await tap('Back');
    expect(await screen.findByRole('radio', { name: 'Barcode', checked: true })).toBeTruthy();
  });

  test('acceptance 4: offline, it is saved as pending, and its list is asked for', async () => {
    setOnline(false);
    await renderApp();
    await holdUp(NEW);
    await screen.findByText('Lookup pending');
    expect(screen.getByText(/For a verdict now, photograph the ingredient list/)).toBeTruthy();
    expect(await storedRows('scans')).toMatchObject([{ status: 'pending' }]);
    expect(await typeList()).toBe(KEY);
  });

  test('opens its verdict when the lookup answers after all', async () => {
    setOnline(false);
    await renderApp();
    await holdUp('9520001000010');
    await screen.findByText('Lookup pending');
    act(() => setOnline(true));
    expect(await screen.findByTestId('verdict')).toBeTruthy();
  });

  test('that was typed is still attached after going back', async () => {
    await renderApp();
    fireEvent.changeText(barcodeField(), NEW);
    await tap('Look up');
    await tap('Back');
    await tap('Ingredient list', 'radio');
    expect(await typeList()).toBe(KEY);
  });

  test('gives way to the next barcode that is held up', async () => {
    await renderApp();
    await holdUp('9529999999993');
    await screen.findByText('Barcode 9529999999993');
    await holdUp(NEW, { pictures: 15 });
    await screen.findByText(`Barcode ${NEW}`);
    expect(await typeList()).toBe(KEY);
  });

  test('keeps its barcode, and then its verdict, with a price sticker in the frame', async () => {
    await renderApp();
    await holdUp(NEW);
    await holdUp('2112345002507', { pictures: 15 });
    await screen.findByText("A shop's own barcode is ignored");
    expect(await typeList()).toBe(KEY);
    await holdUp('2112345002507', { pictures: 15, camera: cameraUnderVerdict });
    expect(await storedCodes()).toEqual([KEY]);
  });

  test('gets no list once it is skipped', async () => {
    await renderApp();
    await holdUp(NEW);
    await tap('Skip this product');
    await tap('Ingredient list', 'radio');
    expect(await typeList()).toBeNull();
  });

  test('gets no list a quarter of an hour later', async () => {
    await renderApp();
    await holdUp(NEW);
    await screen.findByText('New to the app');
    await moveApp('background');
    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 15 * 60_000);
    await moveApp('active');
    expect(screen.queryByText(`Barcode ${NEW}`)).toBeNull();
    later.mockRestore();
  });
});
