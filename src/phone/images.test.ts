import { ImageManipulator } from 'expo-image-manipulator';
import { images } from './images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const LIMITS = { maxEdge: 2000, format: 'png' };

function decodeAs(renderAsync) {
  const context = { renderAsync, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('an image is limited while it decodes, and its memory is released', async () => {
  const image = { saveAsync: jest.fn(async () => ({ uri: 'small' })), release: jest.fn() };
  decodeAs(async () => image);
  expect(await images.shrink('large', LIMITS)).toBe('small');
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('large', {
    maxWidth: 2000,
    maxHeight: 2000,
  });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
  expect(image.release).toHaveBeenCalled();
});

test('a corrupt or missing image rejects, and is still released', async () => {
  const context = decodeAs(() => Promise.reject(new Error('decode')));
  await expect(images.shrink('broken', LIMITS)).rejects.toThrow('decode');
  expect(context.release).toHaveBeenCalled();
});
