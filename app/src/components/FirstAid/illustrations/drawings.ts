import type { FirstAidIllustrationName } from '@waypost/common';
import type { ComponentType } from 'react';

import { AbdominalThrusts, BackBlows, InfantBackBlows, InfantChestThrusts } from './choking';
import { ChildCpr, CprHands, CprPosture, InfantCpr, OpenAirway } from './cpr';
import { CoolBurn, DirectPressure, LegsRaised, SupportLeg, Tourniquet } from './treatment';
import { RecoveryArm, RecoveryCheek, RecoveryKnee, RecoverySide } from './recovery';

export const DRAWING_ASPECT_RATIO = 3 / 2;

interface Drawing {
    Content: ComponentType;
    viewBox: string;
}

function defineDrawing(Content: ComponentType, x: number, y: number, width: number): Drawing {
    return { Content, viewBox: [x, y, width, width / DRAWING_ASPECT_RATIO].join(' ') };
}

export const DRAWINGS: Record<FirstAidIllustrationName, Drawing> = {
    cprHands: defineDrawing(CprHands, -3, -2, 132),
    cprPosture: defineDrawing(CprPosture, 10, 12, 246),
    openAirway: defineDrawing(OpenAirway, -4, 76, 120),
    childCpr: defineDrawing(ChildCpr, 0, 16, 225),
    infantCpr: defineDrawing(InfantCpr, -72, -2, 144),
    backBlows: defineDrawing(BackBlows, -6, -2, 312),
    abdominalThrusts: defineDrawing(AbdominalThrusts, 0, -4, 318),
    infantBackBlows: defineDrawing(InfantBackBlows, 34, 32, 198),
    infantChestThrusts: defineDrawing(InfantChestThrusts, 34, 32, 198),
    recoveryArm: defineDrawing(RecoveryArm, 10, 8, 240),
    recoveryCheek: defineDrawing(RecoveryCheek, 10, 8, 240),
    recoveryKnee: defineDrawing(RecoveryKnee, 10, 8, 240),
    recoverySide: defineDrawing(RecoverySide, 6, 6, 240),
    directPressure: defineDrawing(DirectPressure, 18, 18, 228),
    tourniquet: defineDrawing(Tourniquet, -48, 22, 135),
    coolBurn: defineDrawing(CoolBurn, 12, 0, 198),
    supportLeg: defineDrawing(SupportLeg, 20, 22, 228),
    legsRaised: defineDrawing(LegsRaised, 18, 30, 228),
};
