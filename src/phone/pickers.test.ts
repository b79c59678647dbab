import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { pickers } from './pickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null };

function allow(granted: boolean) {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  requestPermissionsAsync.mockResolvedValue({ granted });
}

beforeEach(() => jest.clearAllMocks());

test('a refused camera or address book is never opened', async () => {
  allow(false);
  expect([await pickers.camera(), await pickers.contact()]).toEqual(['refused', 'refused']);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(Contact.presentPicker).not.toHaveBeenCalled();
});

test('cancelling any picker gives nothing', async () => {
  allow(true);
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  getDocumentAsync.mockResolvedValue(CANCELLED);
  Contact.presentPicker.mockResolvedValue(null);
  expect(await pickers.photos({ multiple: true })).toEqual([]);
  expect([await pickers.camera(), await pickers.file(), await pickers.contact()]).toEqual([
    null,
    null,
    null,
  ]);
});

test('a file of unknown type is still given one', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'content://1', name: 'plan.dwg' }] });
  expect(await pickers.file()).toMatchObject({
    name: 'plan.dwg',
    mime: 'application/octet-stream',
  });
});

test.each([
  [null, []],
  [{ code: 'ERR', message: 'failed' }, []],
  [
    { assets: [{ uri: 'file:///1' }] },
    [{ uri: 'file:///1', name: 'Photo.jpg', mime: 'image/jpeg' }],
  ],
])('the pending result %j gives the photos %j', async (result, photos) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await pickers.interruptedPhotos()).toEqual(photos);
});

test('a contact with no name goes by its company, and its mobile comes first', async () => {
  allow(true);
  const details = {
    fullName: null,
    company: 'Alder Lettings',
    phones: [
      { label: 'work', number: '555 0100' },
      { label: '_$!<Mobile>!$_', number: '555 0111' },
    ],
    emails: [],
    addresses: [{ street: '3 Elm Court', city: 'Fairbrook', postcode: '00000' }],
  };
  Contact.presentPicker.mockResolvedValue({ getDetails: async () => details });
  expect(await pickers.contact()).toMatchObject({
    name: 'Alder Lettings',
    phone: '555 0111',
    address: '3 Elm Court\nFairbrook 00000',
  });
});
