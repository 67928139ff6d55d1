import { range } from 'es-toolkit';

import {
  dropRequest,
  dropResponse,
  interceptRequests,
  passRequest,
  rejectRequest,
  runBeforeResponse,
} from '@/__tests__/support/interceptRequests';
import {
  addTastingWithPhoto,
  attachPhoto,
  createPhones,
  editTasting,
  restartPhone,
  syncPhones,
  type Phone,
} from '@/__tests__/support/syncPhones';
import { ApiError } from '@/services/api/errors';

const QUOTA_ERROR = new ApiError(413, 'photo_quota_exceeded');

/** `phone` has `photoCount` unsynced tastings with a photo; `id` and `key` are the first one's. */
async function createPhonesWithPhotos(photoCount: number) {
  const [phone, otherPhone] = await createPhones(2);
  const [first] = await Promise.all(range(photoCount).map(() => addTastingWithPhoto(phone)));
  return { phone, otherPhone, ...first };
}

function listSyncStates(phone: Phone) {
  return phone.tastings.getLiveRecords().map((tasting) => tasting.syncState);
}

describe('upload', () => {
  test.each([
    ['times out', dropRequest, 'offline'],
    ['gets a 500', rejectRequest(new ApiError(500, 'internal_error')), 'serverError'],
  ])('a photo that %s leaves only its own entry dirty', async (_, interceptor, expectedStatus) => {
    const { phone } = await createPhonesWithPhotos(4);
    interceptRequests(phone, 'putPhoto', interceptor);

    const result = await phone.sync.upload();

    expect(result.status).toBe(expectedStatus);
    expect(listSyncStates(phone)).toEqual(['dirty', 'synced', 'synced', 'synced']);
  });

  test('retries a failed photo on the next sync', async () => {
    const { phone } = await createPhonesWithPhotos(1);
    interceptRequests(phone, 'putPhoto', dropRequest);
    await phone.sync.upload();

    const result = await phone.sync.upload();

    expect(result.uploadedPhotoCount).toBe(1);
    expect(listSyncStates(phone)).toEqual(['synced']);
  });

  test('leaves an entry dirty while it is unknown whether the server has its photo', async () => {
    const { phone } = await createPhonesWithPhotos(1);
    interceptRequests(phone, 'getMissingPhotoKeys', dropRequest);

    await phone.sync.upload();

    expect(listSyncStates(phone)).toEqual(['dirty']);
  });

  test('leaves an entry dirty whose photo fails after a lost response', async () => {
    const { phone } = await createPhonesWithPhotos(1);
    interceptRequests(phone, 'putArchive', dropResponse);
    interceptRequests(phone, 'putPhoto', dropRequest);
    await phone.sync.syncNow();

    await phone.sync.syncNow();

    expect(listSyncStates(phone)).toEqual(['dirty']);
  });

  test('stops sending photos once the quota is full', async () => {
    const { phone } = await createPhonesWithPhotos(20);
    const putPhoto = interceptRequests(phone, 'putPhoto').mockRejectedValue(QUOTA_ERROR);

    const result = await phone.sync.upload();

    expect(result.status).toBe('photoQuota');
    expect(putPhoto.mock.calls.length).toBeLessThanOrEqual(5);
  });
});

describe('download', () => {
  test('continues although the photo quota is full', async () => {
    const { phone, otherPhone } = await createPhonesWithPhotos(1);
    await syncPhones(phone);
    await addTastingWithPhoto(otherPhone);
    interceptRequests(otherPhone, 'putPhoto', rejectRequest(QUOTA_ERROR));

    const result = await otherPhone.sync.syncNow();

    expect(result).toMatchObject({ status: 'photoQuota', downloadedPhotoCount: 1 });
  });

  test('starts with the photo of the latest tasting', async () => {
    const { phone, otherPhone } = await createPhonesWithPhotos(4);
    const { id, key } = await addTastingWithPhoto(phone);
    await editTasting(phone, id, { tastedOn: '2027-01-08' });
    const getPhoto = interceptRequests(otherPhone, 'getPhoto');

    await syncPhones(phone, otherPhone);

    expect(getPhoto.mock.calls[0][0]).toBe(key);
  });

  test('a failed photo leaves its entry with the placeholder', async () => {
    const { phone, otherPhone, id, key } = await createPhonesWithPhotos(1);
    await syncPhones(phone);
    interceptRequests(otherPhone, 'getPhoto', dropRequest);

    await otherPhone.sync.download();

    const expected = { photoUri: null, photoRemoteKey: key, syncState: 'synced' };
    expect(otherPhone.tastings.getRecord(id)).toMatchObject(expected);
  });

  test('resumes after a restart with the photos that remain', async () => {
    const { phone, otherPhone } = await createPhonesWithPhotos(10);
    await syncPhones(phone);
    const disconnect = runBeforeResponse(() => otherPhone.services.network.setOnline(false));
    interceptRequests(otherPhone, 'getPhoto', passRequest, passRequest, disconnect);
    await otherPhone.sync.download();
    otherPhone.services.network.setOnline(true);
    const restartedPhone = await restartPhone(otherPhone);

    const result = await restartedPhone.sync.download();

    expect(result).toMatchObject({ status: 'completed', downloadedPhotoCount: 7 });
    expect(otherPhone.services.photos.files.size).toBe(10);
  });

  test('does not overwrite a photo that the user replaced during the request', async () => {
    const { phone, otherPhone, id } = await createPhonesWithPhotos(1);
    await syncPhones(phone);
    let newKey;
    const replacePhoto = async () => (newKey = await attachPhoto(otherPhone, id));
    interceptRequests(otherPhone, 'getPhoto', runBeforeResponse(replacePhoto));

    await otherPhone.sync.download();

    expect(otherPhone.tastings.getRecord(id).photoUri).toBe(newKey);
  });

  test('fetches a photo again whose file the phone has lost', async () => {
    const { phone, key } = await createPhonesWithPhotos(1);
    await syncPhones(phone);
    phone.services.photos.files.clear();

    await syncPhones(await restartPhone(phone));

    expect([...phone.services.photos.files.keys()]).toEqual([key]);
  });
});

describe('a photo that neither the server nor this phone has', () => {
  async function uploadWithoutPhotos(photoCount: number) {
    const phones = await createPhonesWithPhotos(photoCount);
    interceptRequests(phones.phone, 'getMissingPhotoKeys', dropRequest);
    await phones.phone.sync.upload();
    return phones;
  }

  test.each(['syncNow', 'download'] as const)('does not fail %s', async (operation) => {
    const { otherPhone } = await uploadWithoutPhotos(8);

    const result = await otherPhone.sync[operation]();

    expect(result).toMatchObject({ status: 'completed', unavailablePhotoCount: 8 });
    expect(otherPhone.tastings.getState().pendingCount).toBe(0);
  });

  test('arrives once the phone that has it syncs', async () => {
    const { phone, otherPhone, id, key } = await uploadWithoutPhotos(1);

    await syncPhones(otherPhone, phone, otherPhone);

    expect(otherPhone.tastings.getRecord(id).photoUri).toBe(key);
  });
});
