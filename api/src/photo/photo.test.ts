import { EDITING_PATHS, MAX_PHOTO_BYTES } from '@waypost/common';
import sharp from 'sharp';

import { setUpTestApi } from '../../../test/support/testApi';
import { PhotoService, UNUSED_PHOTO_RETENTION_MS } from './photo.service';

const api = setUpTestApi();
let editor;

beforeAll(async () => {
    editor = await api.logIn('editor');
});

function createImage(width = 40, height = 20) {
    return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

function uploadPhoto(content) {
    return editor.post(EDITING_PATHS.photos).attach('file', content, 'photo.jpg');
}

async function uploadAndDownload(image) {
    const { body } = await uploadPhoto(await image.toBuffer()).expect(201);
    return api.request().get(body.photoUrl).expect(200);
}

async function getServedMetadata(image) {
    return sharp((await uploadAndDownload(image)).body).metadata();
}

it('serves a large PNG as a JPEG of at most 1600 pixels a side', async () => {
    const metadata = await getServedMetadata(createImage(3200, 800).png());

    expect(metadata).toMatchObject({ format: 'jpeg', width: 1600, height: 400 });
});

it("removes the camera's metadata", async () => {
    const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N' } });

    expect((await getServedMetadata(image.jpeg())).exif).toBeUndefined();
});

it('turns a rotated photo upright', async () => {
    const image = createImage(40, 20).withMetadata({ orientation: 6 });

    expect(await getServedMetadata(image.jpeg())).toMatchObject({ width: 20, height: 40 });
});

it('lets clients cache a photo for a year', async () => {
    const { headers } = await uploadAndDownload(createImage().webp());

    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

it.each([
    ['text', 'not a picture'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s', async (_format, content) => {
    await uploadPhoto(Buffer.from(content)).expect(422);
});

it('refuses a file over the size limit', async () => {
    await uploadPhoto(Buffer.alloc(MAX_PHOTO_BYTES + 1)).expect(413);
});

it('answers 404 for an unknown photo', async () => {
    await api.request().get('/photos/0123.jpg').expect(404);
});

describe('purge', () => {
    async function uploadImage(width) {
        return (await uploadPhoto(await createImage(width).png().toBuffer())).body.photoUrl;
    }

    async function setDistrictPhoto(photoUrl) {
        const { body } = await editor.get(EDITING_PATHS.getItemsPath('featured-districts'));
        const { item, version } = body.items[0];
        await editor
            .put(EDITING_PATHS.getItemPath('featured-districts', item.id))
            .send({ item: { ...item, photoUrl }, version })
            .expect(200);
    }

    function purgeAfter(durationMs) {
        api.clock.advance(durationMs);
        return api.application.get(PhotoService).purgeUnusedPhotos();
    }

    afterEach(() => api.clock.setTime(Date.now()));

    it('deletes a replaced photo', async () => {
        const photoUrl = await uploadImage(11);
        await setDistrictPhoto(photoUrl);
        await setDistrictPhoto(await uploadImage(12));

        await purgeAfter(UNUSED_PHOTO_RETENTION_MS + 1000);

        await api.request().get(photoUrl).expect(404);
    });

    it('keeps a photo that an item uses', async () => {
        const photoUrl = await uploadImage(13);
        await setDistrictPhoto(photoUrl);

        await purgeAfter(UNUSED_PHOTO_RETENTION_MS + 1000);

        await api.request().get(photoUrl).expect(200);
    });

    it('keeps a recent upload whose form is not saved yet', async () => {
        const photoUrl = await uploadImage(14);

        await purgeAfter(UNUSED_PHOTO_RETENTION_MS - 60_000);

        await api.request().get(photoUrl).expect(200);
    });
});
