import type { Scene } from '../scene';

export const scenes: Scene[] = [
    { name: 'travel' },
    { name: 'outdoor', run: (driver) => driver.openTab('Outdoor') },
    { name: 'info', run: (driver) => driver.openTab('Info') },
    { name: 'more', run: (driver) => driver.openTab('More') },
    { name: 'travel-offline', prepare: (driver) => driver.setNetwork('offline') },
    {
        name: 'crash',
        run: (driver) =>
            driver.page.evaluate(() => {
                // React logs the render error, which would fail the capture.
                console.error = () => undefined;
                window.waypost.services.weather.state.update({ data: {} as never });
            }),
    },
];
