import type { ReactElement } from 'react';

import type { NetworkMode } from '../../gateways/network.fake';
import { Checkbox, Select, type ControlsProps } from './controls';

const NETWORK_MODES: NetworkMode[] = ['online', 'offline', 'stalled', 'captivePortal'];
const HEADINGS_DEGREES = [0, 45, 90, 135, 180, 225, 270, 315];
const BATTERY_PERCENTS = [82, 20, 10, 3];

export function DeviceControls({ phone }: ControlsProps): ReactElement {
    const { disk, lifecycle, network } = phone.environment;
    const { battery, compass, notifications } = phone.gateways;
    const { percent, isSaverOn } = battery.status.get();
    return (
        <section>
            <h2>Phone</h2>
            <Select
                label="Network"
                value={network.mode}
                options={NETWORK_MODES}
                onChange={(mode) => network.setMode(mode)}
            />
            <Select
                label="Battery (%)"
                value={percent ?? 0}
                options={BATTERY_PERCENTS}
                onChange={(value) => battery.status.update({ percent: value })}
            />
            <Select
                label="Compass (°)"
                value={compass.heading.get().degrees}
                options={HEADINGS_DEGREES}
                onChange={(degrees) => compass.heading.set({ degrees })}
            />
            <Checkbox
                label="Battery saver"
                isChecked={isSaverOn}
                onChange={(isChecked) => battery.status.update({ isSaverOn: isChecked })}
            />
            <Checkbox
                label="Screen locked"
                isChecked={!lifecycle.isInForeground()}
                onChange={(isLocked) => lifecycle.setForeground(!isLocked)}
            />
            <Checkbox
                label="Disk full"
                isChecked={disk.isFull}
                onChange={(isFull) => disk.setFull(isFull)}
            />
            <div className="row">
                <button onClick={() => void phone.restart()}>Kill and relaunch</button>
                <button onClick={() => notifications.tapLastNotification()}>
                    Tap last notification
                </button>
            </div>
        </section>
    );
}
