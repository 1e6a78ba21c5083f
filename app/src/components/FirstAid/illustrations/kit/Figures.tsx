import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Arm, Leg, Torso } from './Body';
import { CASUALTY, RESCUER, type Outfit } from './colors';
import { createSegmentPath } from './geometry';
import { Hand } from './Hand';
import { Head } from './Head';
import { Shape } from './Shape';

interface SupineCasualtyProps {
    isHeadTilted?: boolean;
    areLegsRaised?: boolean;
}

/** Lies face up on the ground at y = 150, seen from the side. */
export function SupineCasualty({ isHeadTilted, areLegsRaised }: SupineCasualtyProps): ReactElement {
    return (
        <G>
            <Leg
                outfit={CASUALTY}
                hip={[128, 139]}
                knee={areLegsRaised ? [171, 116] : [176, 142]}
                ankle={areLegsRaised ? [213, 103] : [220, 144]}
                footAngle={areLegsRaised ? -100 : -80}
            />
            <Torso outfit={CASUALTY} view="profile" shoulders={[66, 137]} hips={[124, 138]} />
            <Head
                outfit={CASUALTY}
                view="profile"
                center={isHeadTilted ? [43, 135] : [43, 137]}
                angle={isHeadTilted ? -118 : -90}
            />
            <Arm
                outfit={CASUALTY}
                shoulder={[69, 141]}
                elbow={[102, 147]}
                wrist={[131, 149]}
                hand={{ pose: 'edge' }}
            />
        </G>
    );
}

/** Kneels behind the casualty at x = 0 and leans towards the viewer. The arms are drawn apart. */
export function KneelingRescuer(): ReactElement {
    return (
        <G>
            <Shape
                color={RESCUER.trousers}
                path={
                    createSegmentPath([-9, 98], [-21, 136], 11, 8.5) +
                    createSegmentPath([9, 98], [21, 136], 11, 8.5)
                }
            />
            <Torso outfit={RESCUER} view="front" shoulders={[0, 54]} hips={[0, 96]} />
            <Head outfit={RESCUER} view="front" center={[0, 37]} />
        </G>
    );
}

/** The straight arms of `KneelingRescuer`, with one hand on the other at y = 120. */
export function PressingArms(): ReactElement {
    return (
        <G>
            <Arm outfit={RESCUER} shoulder={[17, 57]} elbow={[10, 87]} wrist={[3, 114]} />
            <Hand wrist={[4, 116]} color={RESCUER.skin} pose="fist" angle={125} />
            <Arm
                outfit={RESCUER}
                shoulder={[-17, 57]}
                elbow={[-10, 85]}
                wrist={[-3, 111]}
                hand={{ pose: 'fist', angle: 65, isFlipped: true }}
            />
        </G>
    );
}

/** A standing leg in profile, facing right, on the ground at y = 200. */
export function StandingLeg({
    outfit,
    hipX,
    ankleX,
}: {
    outfit: Outfit;
    hipX: number;
    ankleX: number;
}): ReactElement {
    return (
        <Leg
            outfit={outfit}
            hip={[hipX, 102]}
            knee={[(hipX + ankleX) / 2 + 5, 147]}
            ankle={[ankleX, 190]}
            footAngle={0}
        />
    );
}
