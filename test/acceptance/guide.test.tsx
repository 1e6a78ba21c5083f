import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { UNSENT_COUNTS_FORMAT } from '../../app/src/storage/analytics.storage';
import { StoredValue } from '../../app/src/storage/storedValue';
import { ATTRACTIONS } from '../../content/src/attractions';
import { FEATURED_DISTRICTS } from '../../content/src/attractions/featuredDistricts';
import { flushPromises } from '../../dev/gateways/clock.fake';
import { openTab, pressControl, renderApp } from '../support/renderApp';
import { TestPhone } from '../support/testPhone';

// The drawings are thousands of elements that every query would traverse.
jest.mock('../../app/src/components/Guide/artwork/ShapeCanvas', () => ({
    ShapeCanvas: () => null,
}));

/** 300 m due south of the pier. */
const SOUTH_OF_PIER = { lat: 22.53885, lng: 114.22732 };

function createPhone(permissions = {}) {
    const phone = new TestPhone();
    phone.environment.permissions.setAllStatuses('granted');
    phone.environment.permissions.statuses.update(permissions);
    phone.contentServer.setCollection('attractions', ATTRACTIONS);
    phone.contentServer.setCollection('featured-districts', FEATURED_DISTRICTS);
    return phone;
}

async function openScreen(phone, routeName, params?) {
    const app = await renderApp(phone);
    await app.navigate(routeName, params);
    return app;
}

/** A stage of 300 × 400 points makes one frame unit one point. */
async function layOutStage() {
    const stage = await screen.findByTestId('photo-stage');
    await act(async () => {
        fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });
        await flushPromises();
    });
}

async function openCamera(phone, filterName = 'Postcard') {
    const app = await openScreen(phone, 'ArCamera');
    await layOutStage();
    await pressControl(filterName, 'radio');
    return app;
}

async function takePhoto() {
    await pressControl('Take photo');
    await layOutStage();
    fireEvent(screen.getByTestId('captured-photo'), 'load');
}

function getFirstStickerStyle() {
    return StyleSheet.flatten(screen.getAllByTestId('sticker')[0].props.style);
}

describe('district guide', () => {
    it('shows the list of the selected tab', async () => {
        await openScreen(createPhone(), 'DistrictGuide');

        await pressControl('Food', 'tab');

        expect(screen.getByText('Hakka salted chicken')).toBeOnTheScreen();
        expect(screen.queryByText('Salmon Houses')).toBeNull();
    });

    it('shows the district that editors feature', async () => {
        const phone = createPhone();
        const saiKung = { ...FEATURED_DISTRICTS[0], name: { en: 'Sai Kung' } };
        phone.contentServer.setCollection('featured-districts', [saiKung]);

        await openScreen(phone, 'DistrictGuide');

        expect(await screen.findByRole('heading', { name: 'Sai Kung' })).toBeOnTheScreen();
    });

    it.each([
        ['sha-tau-kok-pier', 'Closed Area Permit needed'],
        ['hip-tin-temple', 'You may need a Closed Area Permit'],
        ['birding-hut', 'No Closed Area Permit needed at this spot'],
    ])('says of %s: %s', async (attractionId, notice) => {
        await openScreen(createPhone(), 'AttractionDetail', { attractionId });

        expect(await screen.findByText(notice)).toBeOnTheScreen();
    });

    it('offers no stamp at a spot that needs a permit', async () => {
        const phone = createPhone();
        phone.contentServer.setCollection('attractions', [
            { ...ATTRACTIONS[0], hasStamp: true, isPermitRequired: true },
        ]);

        await openScreen(phone, 'AttractionDetail', { attractionId: ATTRACTIONS[0].id });

        expect(await screen.findByText('Closed Area Permit needed')).toBeOnTheScreen();
        expect(screen.queryByText('Collect a stamp here')).toBeNull();
    });

    it('leads to the camera', async () => {
        await openScreen(createPhone(), 'DistrictGuide');

        await pressControl('AR camera');

        expect(screen.getByTestId('photo-stage')).toBeOnTheScreen();
    });

    it("opens directions to the attraction's coordinates", async () => {
        const phone = createPhone();
        await openScreen(phone, 'AttractionDetail', { attractionId: 'sha-tau-kok-pier' });

        await pressControl('Directions');

        expect(phone.environment.eventLog.listDescriptions('link')).toEqual([
            expect.stringMatching(/22\.54155.*114\.22732/),
        ]);
    });
});

describe('camera permission', () => {
    it('is explained before it is requested', async () => {
        const phone = createPhone({ camera: 'undetermined' });

        await openScreen(phone, 'ArCamera');

        expect(screen.getByText('Take photos with filters')).toBeOnTheScreen();
        expect(phone.environment.permissions.getStatus('camera')).toBe('undetermined');
    });

    it('shows eight filters once it is granted', async () => {
        await openScreen(createPhone({ camera: 'undetermined' }), 'ArCamera');

        await pressControl('Allow camera');

        expect(screen.getAllByRole('radio')).toHaveLength(8);
    });

    it.each(['denied', 'blocked'])('check 1: hides the filters when it is %s', async (camera) => {
        await openScreen(createPhone({ camera }), 'ArCamera');

        expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
        expect(screen.queryAllByRole('radio')).toEqual([]);
    });

    it.each([
        ['granted', 1],
        ['denied', 0],
    ])('when %s, leaves %d camera entries on the More tab', async (camera, entryCount) => {
        await renderApp(createPhone({ camera }));

        await openTab('More');

        expect(screen.queryAllByText('AR camera')).toHaveLength(entryCount);
    });

    it('is read again on return from the system settings', async () => {
        const phone = createPhone({ camera: 'blocked' });
        await openScreen(phone, 'ArCamera');

        phone.environment.permissions.setStatus('camera', 'granted');
        await act(async () => phone.environment.lifecycle.setForeground(true));

        expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    });
});

describe('viewfinder', () => {
    it('switches to the front camera', async () => {
        await openCamera(createPhone());

        await pressControl('Use the front camera');

        expect(screen.getByTestId('camera-front')).toBeOnTheScreen();
    });

    it('releases the camera while another screen is on top', async () => {
        const app = await openCamera(createPhone());

        await app.navigate('AttractionMap', { attractionId: 'birding-hut' });

        expect(screen.queryByTestId('camera-back', { includeHiddenElements: true })).toBeNull();
    });

    it('releases the camera while the SOS flashlight is on', async () => {
        const phone = createPhone();
        await openCamera(phone);

        await act(() => phone.services.flashlight.startTorch('steady'));

        expect(screen.queryByTestId('camera-back')).toBeNull();
        expect(screen.getByText('The SOS flashlight is on')).toBeOnTheScreen();
    });

    it('starts again after a failure', async () => {
        const app = await renderApp(createPhone());
        app.viewGateways.camera.canStart = false;
        await app.navigate('ArCamera');
        await layOutStage();

        app.viewGateways.camera.canStart = true;
        await pressControl('Try again');

        expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    });

    it('counts a crash by its event name alone', async () => {
        const consoleError = jest.spyOn(console, 'error').mockImplementation();
        const phone = createPhone();
        const app = await renderApp(phone);
        jest.spyOn(app.viewGateways.camera, 'Viewfinder').mockImplementation(() => {
            throw new Error('Viewfinder failed to render');
        });

        await app.navigate('ArCamera');
        await layOutStage();
        consoleError.mockRestore();

        const storedCounts = new StoredValue(phone.gateways.keyValueStorage, UNSENT_COUNTS_FORMAT);
        expect(await storedCounts.read()).toContainEqual({
            day: '2027-01-11',
            name: 'error.screenCrash',
            count: 1,
        });
    });

    it('rotates a sticker with two fingers', async () => {
        await openCamera(createPhone(), 'Explorer');

        act(() =>
            fireGestureHandler(getByGestureTestId('sticker-rotation'), [
                { rotation: 0 },
                { rotation: 0 },
                { rotation: Math.PI / 2 },
            ]),
        );

        expect(getFirstStickerStyle().transform).toEqual([{ rotate: '90deg' }]);
    });

    it("moves a sticker with a screen reader's action", async () => {
        await openCamera(createPhone(), 'Explorer');
        const getLeft = () =>
            StyleSheet.flatten(screen.getAllByTestId('sticker')[1].props.style).left;
        const initialLeft = getLeft();

        fireEvent(screen.getByLabelText('Sunglasses'), 'accessibilityAction', {
            nativeEvent: { actionName: 'moveRight' },
        });

        expect(getLeft()).toBe(initialLeft + 20);
    });

    it('labels an attraction only while the camera points at it', async () => {
        const phone = createPhone();
        await phone.gateways.location.setPosition(SOUTH_OF_PIER);
        await openCamera(phone, 'Nearby');
        expect(await screen.findByText('Sha Tau Kok Public Pier')).toBeOnTheScreen();

        act(() => phone.gateways.compass.heading.set({ degrees: 180 }));

        expect(screen.queryByText('Sha Tau Kok Public Pier')).toBeNull();
    });

    it('stops the compass when another filter is selected', async () => {
        const phone = createPhone();
        await openCamera(phone, 'Nearby');
        expect(phone.gateways.compass.watcherCount).toBe(1);

        await pressControl('Lanterns', 'radio');

        expect(phone.gateways.compass.watcherCount).toBe(0);
    });
});

describe('saving', () => {
    it('saves the captured composition and deletes the original', async () => {
        const phone = createPhone();
        const { viewGateways } = await openCamera(phone);
        await takePhoto();

        await pressControl('Save');

        expect(phone.gateways.mediaLibrary.savedUris).toEqual(['file:///cache/capture-1.jpg']);
        expect(viewGateways.camera.deletedPhotos).toHaveLength(1);
    });

    it('composes an edited sticker as previewed, scaled to 1536 pixels', async () => {
        await openCamera(createPhone(), 'Explorer');
        await pressControl('Make the sticker smaller');
        await pressControl('Rotate the sticker right');
        const previewed = getFirstStickerStyle();

        await takePhoto();

        const scale = 1536 / PixelRatio.get() / 300;
        expect(getFirstStickerStyle()).toMatchObject({
            left: expect.closeTo(previewed.left * scale),
            top: expect.closeTo(previewed.top * scale),
            width: expect.closeTo(previewed.width * scale),
            transform: [{ rotate: '15deg' }],
        });
    });

    it('keeps the labels of the moment of capture', async () => {
        const phone = createPhone();
        await phone.gateways.location.setPosition(SOUTH_OF_PIER);
        await openCamera(phone, 'Nearby');
        await takePhoto();

        act(() => phone.gateways.compass.heading.set({ degrees: 180 }));

        expect(
            within(screen.getByTestId('photo-composition')).getByText('Sha Tau Kok Public Pier'),
        ).toBeOnTheScreen();
    });

    it('shows a failed save and keeps the photo for another attempt', async () => {
        const phone = createPhone();
        await openCamera(phone);
        await takePhoto();
        phone.gateways.mediaLibrary.canSave = false;
        await pressControl('Save');
        expect(screen.getByText('Not saved')).toBeOnTheScreen();

        phone.gateways.mediaLibrary.canSave = true;
        await pressControl('Save');

        expect(phone.gateways.mediaLibrary.savedUris).toHaveLength(1);
    });

    it('offers the system settings when the gallery is denied', async () => {
        await openCamera(createPhone({ gallery: 'blocked' }));
        await takePhoto();

        await pressControl('Save');

        expect(screen.getByRole('button', { name: /Open Settings/i })).toBeOnTheScreen();
    });

    it('asks before leaving an unsaved photo', async () => {
        await openCamera(createPhone());
        await takePhoto();

        await pressControl('Back');

        expect(await screen.findByText('Discard this photo?')).toBeOnTheScreen();
    });
});
