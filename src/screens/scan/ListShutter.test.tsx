import TextRecognition from '@react-native-ml-kit/text-recognition';
import { act, screen, waitFor } from '@testing-library/react-native';
import { read } from '../../db/connection';
import { selectAllScans } from '../../db/scans';
import { runningCamera, takePictureAsync } from '../../testing/cameraStandIn';
import { renderApp, tap } from '../../testing/renderApp';

const mockFiles = new Set<string>();
const mockCrop = jest.fn();

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  __esModule: true,
  default: { recognize: jest.fn() },
}));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: jest.fn((uri: string) => ({ delete: () => mockFiles.delete(uri) })),
}));
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => {
    mockFiles.add('file:///crop.jpg');
    return { uri: 'file:///crop.jpg' };
  };
  const renderAsync = async () => ({ saveAsync, release: jest.fn() });
  const manipulate = () => ({ crop: mockCrop, resize: jest.fn(), renderAsync, release: jest.fn() });
  return { SaveFormat: {}, ImageManipulator: { manipulate } };
});

const recognize = jest.mocked(TextRecognition.recognize);
const found = (text: string) => ({
  text,
  blocks: [{ text, recognizedLanguages: [], lines: [{ text, elements: [], recognizedLanguages: [] }] }],
});

async function shoot() {
  mockFiles.add('file:///photo.jpg');
  return { uri: 'file:///photo.jpg', width: 3000, height: 4000 };
}

function gate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { opened, open: () => act(async () => open()) };
}

async function takePhoto() {
  await renderApp();
  await runningCamera();
  await tap('Ingredient list', 'radio');
  await tap('Take the photo');
}

beforeEach(() => {
  mockFiles.clear();
  mockCrop.mockReset();
  recognize.mockReset();
  takePictureAsync.mockImplementation(shoot);
});

test('the text of the crop opens in the editor, and both pictures are deleted', async () => {
  recognize.mockResolvedValue(found('onion, salt'));
  await takePhoto();
  await screen.findByDisplayValue('onion, salt');
  expect(recognize).toHaveBeenCalledWith('file:///crop.jpg');
  expect(mockCrop).toHaveBeenCalledWith({ originX: 88, originY: 620, width: 2824, height: 2760 });
  expect([...mockFiles]).toEqual([]);
  await tap('Analyse');
  expect(await read(selectAllScans)).toMatchObject([{ source: 'ocr', ingredientsText: 'onion, salt' }]);
});

const NO_TEXT = 'No text found, try better light';

test.each([
  ['no blocks', () => recognize.mockResolvedValue({ text: '', blocks: [] }), NO_TEXT],
  ['only specks', () => recognize.mockResolvedValue(found('. | 1')), NO_TEXT],
  ["iOS's rejection for no text", () => recognize.mockRejectedValue({ code: 'Text Recognition' }), NO_TEXT],
  ['a missing recogniser', () => recognize.mockRejectedValue(new Error('Not linked')), /isn't working/],
  ['a failed crop', () => mockCrop.mockImplementation(() => JSON.parse('')), /isn't working/],
  ['a failed photo', () => takePictureAsync.mockRejectedValue(new Error('Busy')), /couldn't be taken/],
])('with %s it says so, leaves no picture, and offers typing', async (_, arrange, message) => {
  arrange();
  await takePhoto();
  await screen.findByText(message);
  expect([...mockFiles]).toEqual([]);
  await tap('Type or paste the ingredients');
  expect(await screen.findByLabelText('Ingredients')).toBeTruthy();
});

test('a photo without text suggests moving back', async () => {
  recognize.mockResolvedValue({ text: '', blocks: [] });
  await takePhoto();
  expect(await screen.findByText('Blurred? Hold the pack further away.')).toBeTruthy();
});

test('leaving while the text is read opens nothing, and leaves no picture', async () => {
  const recognition = gate();
  recognize.mockImplementation(() => recognition.opened.then(() => found('onion')));
  await takePhoto();
  await waitFor(() => expect([...mockFiles]).toEqual(['file:///crop.jpg']));
  await tap('Profile', 'tab');
  await recognition.open();
  expect([...mockFiles]).toEqual([]);
  expect(screen.queryByDisplayValue('onion')).toBeNull();
});

test('a photo that arrives after leaving is deleted unread', async () => {
  const shutter = gate();
  takePictureAsync.mockImplementation(() => shutter.opened.then(shoot));
  await takePhoto();
  await tap('Barcode', 'radio');
  await shutter.open();
  expect([...mockFiles]).toEqual([]);
  expect(recognize).not.toHaveBeenCalled();
});
