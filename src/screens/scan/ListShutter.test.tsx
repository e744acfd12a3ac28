import TextRecognition from '@react-native-ml-kit/text-recognition';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { runningCamera, takePictureAsync } from '../../testing/cameraStandIn';
import { renderApp, tap } from '../../testing/renderApp';
import { storedRows } from '../../testing/storedRows';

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

const field = () => screen.findByLabelText('Ingredients');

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
  expect(await field()).toHaveTextContent('onion, salt');
  expect(recognize).toHaveBeenCalledWith('file:///crop.jpg');
  expect(mockCrop).toHaveBeenCalledWith({ originX: 88, originY: 620, width: 2824, height: 2760 });
  expect([...mockFiles]).toEqual([]);
  await tap('Analyse');
  expect(await storedRows('scans')).toMatchObject([{ source: 'ocr', ingredientsText: 'onion, salt' }]);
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
  expect(screen.queryByLabelText('Ingredients')).toBeNull();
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

async function photographAgain(way: string, text: string) {
  recognize.mockResolvedValue(found(text));
  await tap(way);
  await runningCamera();
  await tap('Take the photo');
  await screen.findByText('Analyse');
}

test('the words that were not understood are marked, and counted', async () => {
  recognize.mockResolvedValue(found('Ingredients: rice, 0nion, sugar, zorbex, salt, carrot'));
  await takePhoto();
  await screen.findByText('Compare the 2 marked words with the pack.');
  expect(screen.getAllByTestId('mark').map(({ props }) => props.children)).toEqual(['0nion', 'zorbex']);
});

test('a list that looks cut offers a second photo, which is joined to it', async () => {
  recognize.mockResolvedValue(found('water, tomato,\nsunflower oil, herbs (basil,'));
  await takePhoto();
  await screen.findByText('The list may go on outside the photo.');
  await photographAgain('Photograph the rest', 'sunflower oil, herbs (basil,\nthyme), garlic.');
  await tap('This is the whole list', 'checkbox');
  await tap('Analyse');
  expect(await storedRows('scans')).toMatchObject([
    { ingredientsText: 'water, tomato,\nsunflower oil, herbs (basil,\nthyme), garlic.', photoShows: 'whole' },
  ]);
});

test('the wrong side of a pack is named, and Retake replaces it, asking first when there are corrections', async () => {
  recognize.mockResolvedValue(found('Best before end: see lid'));
  await takePhoto();
  await screen.findByText(/another side of the pack/);
  await photographAgain('Retake', 'rice, salt');
  expect(await field()).toHaveTextContent('rice, salt');

  fireEvent.changeText(await field(), 'rice, leek');
  await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
  await tap('Retake');
  await tap('Cancel');
  expect(await field()).toHaveTextContent('rice, leek');
});
