import { RADIANS_PER_DEGREE } from '@waypost/common';

/** Returns an angle from 0 up to 360. */
export function normalizeDegrees(degrees: number): number {
    return ((degrees % 360) + 360) % 360;
}

/** The shorter turn from one bearing to another; positive is clockwise. */
export function calculateTurnDegrees(fromDegrees: number, toDegrees: number): number {
    return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}

/** Intrinsic Z-X-Y angles in radians, as in the W3C's device orientation. */
export interface DeviceRotation {
    alpha: number;
    beta: number;
    gamma: number;
}

/** The bearing of the axis that points out of the back of the phone. */
export function calculateBackCameraHeading({ alpha, beta, gamma }: DeviceRotation): number {
    const { sin, cos } = Math;
    const east = -cos(alpha) * sin(gamma) - sin(alpha) * sin(beta) * cos(gamma);
    const north = -sin(alpha) * sin(gamma) + cos(alpha) * sin(beta) * cos(gamma);
    return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}
