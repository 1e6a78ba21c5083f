import { ObservableValue } from '../../domain/observableValue';
import { calculateSosPhase } from '../../domain/sos/morse';
import { SECOND_MS } from '../../domain/time';
import type { CancelTimer } from '../../gateways/clock.gateway';
import type { Gateways } from '../../gateways/gateways';

export type FlashlightMode = 'steady' | 'sos';
export type LightSource = 'torch' | 'screen';

export interface FlashlightState {
    /** Null while the flashlight is off. */
    source: LightSource | null;
    mode: FlashlightMode;
    isLit: boolean;
    /** Why the screen replaces the torch that the user chose. */
    fallbackReason: 'cameraDenied' | 'torchUnavailable' | null;
}

type FlashlightDependencies = Pick<
    Gateways,
    'brightness' | 'cameraPermission' | 'clock' | 'keepAwake' | 'lifecycle'
>;

export const TORCH_READY_TIMEOUT_MS = 5 * SECOND_MS;

/** Decides when the light is lit. The torch view or the screen flash renders `isLit`. */
export class FlashlightService {
    readonly state = new ObservableValue<FlashlightState>({
        source: null,
        mode: 'sos',
        isLit: false,
        fallbackReason: null,
    });
    private cancelTimer?: CancelTimer;
    private releaseScreen?: () => void;
    /** Identifies the latest start, so that a late permission answer cannot undo a stop. */
    private generation = 0;

    constructor(private readonly dependencies: FlashlightDependencies) {}

    async initialize(): Promise<void> {
        const { brightness, lifecycle } = this.dependencies;
        // iOS resets the brightness when the screen locks.
        lifecycle.onForegroundChange((isForeground) => {
            if (isForeground && this.state.get().source === 'screen') {
                void brightness.maximizeBrightness();
            }
        });
    }

    /** Requests the camera permission if needed, and uses the screen without it. */
    async startTorch(mode: FlashlightMode): Promise<void> {
        const { cameraPermission, clock } = this.dependencies;
        this.stop();
        const { generation } = this;
        const permission = await cameraPermission.requestPermission().catch(() => 'denied');
        if (generation !== this.generation) {
            return;
        }
        if (permission === 'granted') {
            this.activateSource({ source: 'torch', mode, fallbackReason: null });
            this.cancelTimer = clock.setTimer(
                () => this.handleTorchFailure(),
                TORCH_READY_TIMEOUT_MS,
            );
        } else {
            this.startScreen(mode, 'cameraDenied');
        }
    }

    startScreen(
        mode: FlashlightMode,
        fallbackReason: FlashlightState['fallbackReason'] = null,
    ): void {
        this.activateSource({ source: 'screen', mode, fallbackReason });
        void this.dependencies.brightness.maximizeBrightness();
        this.startPattern();
    }

    /** The pattern starts only now, so that its first flashes are not lost. */
    handleTorchReady(): void {
        if (this.state.get().source === 'torch') {
            this.startPattern();
        }
    }

    handleTorchFailure(): void {
        const { source, mode } = this.state.get();
        if (source === 'torch') {
            this.startScreen(mode, 'torchUnavailable');
        }
    }

    stop(): void {
        this.generation += 1;
        this.cancelTimer?.();
        this.releaseScreen?.();
        this.releaseScreen = undefined;
        void this.dependencies.brightness.restoreBrightness();
        this.state.update({ source: null, isLit: false, fallbackReason: null });
    }

    private activateSource(fields: Omit<FlashlightState, 'isLit'>): void {
        this.generation += 1;
        this.releaseScreen ??= this.dependencies.keepAwake.keepScreenOn('flashlight');
        this.state.set({ ...fields, isLit: false });
    }

    private startPattern(): void {
        this.cancelTimer?.();
        if (this.state.get().mode === 'steady') {
            this.state.update({ isLit: true });
        } else {
            this.applySosPhase(this.dependencies.clock.getMonotonicMs());
        }
    }

    private applySosPhase(startedAtMs: number): void {
        const { clock } = this.dependencies;
        const { isLit, remainingMs } = calculateSosPhase(clock.getMonotonicMs() - startedAtMs);
        this.cancelTimer = clock.setTimer(() => this.applySosPhase(startedAtMs), remainingMs);
        this.state.update({ isLit });
    }
}
