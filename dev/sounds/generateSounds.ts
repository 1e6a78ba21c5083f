/** Writes the app's sounds. Run it with `npm run assets:generate`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { BEAT_INTERVAL_MS } from '../../app/src/domain/compressionBeat';
import { SECOND_MS } from '../../app/src/domain/time';
import type { SoundName } from '../../app/src/gateways/audio.gateway';

interface Sound {
    durationS: number;
    sampleRateHz: number;
    /** Returns a value from -1 to 1. */
    getSample(timeS: number): number;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../app/assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
/** Keeps a long file small, and is still more than twice the whistle's frequency. */
const LOW_SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const MAX_SAMPLE_VALUE = 32_767;

const BEAT_INTERVAL_S = BEAT_INTERVAL_MS / SECOND_MS;
const CLICK_FREQUENCY_HZ = 1500;
const CLICK_DECAY_S = 0.03;

const WHISTLE_FREQUENCY_HZ = 3000;
const TRILL_RATE_HZ = 30;
const TRILL_DEPTH_HZ = 150;
/** The distress signal is six blasts in one minute, then one minute of silence. */
const BLAST_SERIES_S = 60;
const BLAST_PAUSE_S = 60;
const BLAST_INTERVAL_S = BLAST_SERIES_S / 6;
const BLAST_DURATION_S = 3;
const BLAST_FADE_S = 0.01;

/** Frequency modulation gives the trill of a pea whistle at a constant, full amplitude. */
function getWhistleSample(timeS: number): number {
    const trillPhase =
        (TRILL_DEPTH_HZ / TRILL_RATE_HZ) * Math.sin(2 * Math.PI * TRILL_RATE_HZ * timeS);
    return Math.sin(2 * Math.PI * WHISTLE_FREQUENCY_HZ * timeS + trillPhase);
}

const SOUNDS: Record<SoundName, Sound> = {
    metronome: {
        // 11 beats are a whole number of samples, so the loop keeps its rate.
        durationS: 11 * BEAT_INTERVAL_S,
        sampleRateHz: SAMPLE_RATE_HZ,
        getSample: (timeS) => {
            const beatTimeS = timeS % BEAT_INTERVAL_S;
            return (
                Math.sin(2 * Math.PI * CLICK_FREQUENCY_HZ * beatTimeS) *
                Math.exp(-beatTimeS / CLICK_DECAY_S)
            );
        },
    },
    // The silence is part of the file, because timers pause while the screen is locked.
    whistleBlasts: {
        durationS: BLAST_SERIES_S + BLAST_PAUSE_S,
        sampleRateHz: LOW_SAMPLE_RATE_HZ,
        getSample: (timeS) => {
            const blastTimeS = timeS % BLAST_INTERVAL_S;
            if (timeS >= BLAST_SERIES_S || blastTimeS >= BLAST_DURATION_S) {
                return 0;
            }
            const edgeDistanceS = Math.min(blastTimeS, BLAST_DURATION_S - blastTimeS);
            return getWhistleSample(timeS) * Math.min(1, edgeDistanceS / BLAST_FADE_S);
        },
    },
    // Whole seconds hold whole cycles of both frequencies, so the loop has no click.
    whistleContinuous: { durationS: 4, sampleRateHz: SAMPLE_RATE_HZ, getSample: getWhistleSample },
};

/** Encodes mono 16-bit PCM. Compressed formats pad their ends, which leaves a gap in a loop. */
function encodeWav(sound: Sound): Buffer {
    const sampleCount = Math.round(sound.durationS * sound.sampleRateHz);
    const wav = Buffer.alloc(HEADER_BYTE_COUNT + sampleCount * BYTES_PER_SAMPLE);
    wav.write('RIFF', 0);
    wav.writeUInt32LE(wav.length - 8, 4);
    wav.write('WAVEfmt ', 8);
    wav.writeUInt32LE(16, 16); // Format chunk size
    wav.writeUInt16LE(1, 20); // PCM
    wav.writeUInt16LE(1, 22); // Channel count
    wav.writeUInt32LE(sound.sampleRateHz, 24);
    wav.writeUInt32LE(sound.sampleRateHz * BYTES_PER_SAMPLE, 28);
    wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
    wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
    wav.write('data', 36);
    wav.writeUInt32LE(sampleCount * BYTES_PER_SAMPLE, 40);
    for (let index = 0; index < sampleCount; index += 1) {
        const value = Math.round(sound.getSample(index / sound.sampleRateHz) * MAX_SAMPLE_VALUE);
        wav.writeInt16LE(value, HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE);
    }
    return wav;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, sound] of Object.entries(SOUNDS)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(sound));
}
