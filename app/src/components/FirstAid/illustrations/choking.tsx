import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { Arm, Leg, Torso } from './kit/Body';
import { CASUALTY, COLORS, RESCUER } from './kit/colors';
import { StandingLeg } from './kit/Figures';
import { createSegmentPath, createTransform } from './kit/geometry';
import { Hand } from './kit/Hand';
import { Head } from './kit/Head';
import { Arrow, Ground, Measure, Target } from './kit/Marks';
import { Shape, Stroke } from './kit/Shape';

export function BackBlows(): ReactElement {
    return (
        <G>
            <Ground y={196} />
            <StandingLeg outfit={RESCUER} hipX={102} ankleX={126} />
            <StandingLeg outfit={RESCUER} hipX={100} ankleX={78} />
            <Arm outfit={RESCUER} shoulder={[122, 48]} elbow={[146, 80]} wrist={[170, 94]} />
            <Torso outfit={RESCUER} view="profile" shoulders={[116, 42]} hips={[101, 98]} />
            <Head outfit={RESCUER} view="profile" center={[125, 20]} angle={22} />
            <StandingLeg outfit={CASUALTY} hipX={130} ankleX={148} />
            <StandingLeg outfit={CASUALTY} hipX={128} ankleX={120} />
            <Torso outfit={CASUALTY} view="profile" shoulders={[185, 81]} hips={[131, 99]} />
            <Head outfit={CASUALTY} view="profile" center={[208, 80]} angle={78} />
            <Arm
                outfit={CASUALTY}
                shoulder={[184, 84]}
                elbow={[190, 116]}
                wrist={[186, 144]}
                hand={{ pose: 'edge' }}
            />
            <Hand wrist={[169, 103]} color={RESCUER.skin} pose="open" angle={-95} />
            <Target center={[173, 72]} radius={7} />
            <Arm
                outfit={RESCUER}
                shoulder={[116, 45]}
                elbow={[145, 50]}
                wrist={[170, 66]}
                hand={{ pose: 'edge', angle: -28 }}
            />
            <Arrow from={[160, 22]} via={[172, 32]} to={[173, 49]} />
            <Measure center={[206, 34]} text="× 5" size={14} />
        </G>
    );
}

/** Where the fist goes, seen from the front. */
function FistPosition(): ReactElement {
    return (
        <G>
            <Shape color={CASUALTY.trousers} path="M-19 56H19L20 72H-20Z" />
            <Arm
                outfit={CASUALTY}
                shoulder={[-18, 3]}
                elbow={[-27, 34]}
                wrist={[-30, 58]}
                hand={{ pose: 'edge' }}
            />
            <Arm
                outfit={CASUALTY}
                shoulder={[18, 3]}
                elbow={[27, 34]}
                wrist={[30, 58]}
                hand={{ pose: 'edge' }}
            />
            <Torso outfit={CASUALTY} view="front" shoulders={[0, 0]} hips={[0, 58]} />
            <Head outfit={CASUALTY} view="front" center={[0, -22]} />
            <Stroke path="M-14 36Q-7 33 0 24Q7 33 14 36" isDashed />
            <Circle cy={50} r={1.4} fill={COLORS.outline} />
            <Target center={[0, 40]} radius={8} />
            <Shape
                color={RESCUER.skin}
                path={
                    createSegmentPath([-24, 37], [-7, 40], 5, 3.5) +
                    createSegmentPath([24, 37], [13, 39], 5, 3.5)
                }
            />
            <Hand wrist={[-7, 40]} color={RESCUER.skin} pose="fist" />
            <Hand wrist={[14, 39]} color={RESCUER.skin} pose="fist" angle={175} isFlipped />
        </G>
    );
}

export function AbdominalThrusts(): ReactElement {
    return (
        <G>
            <Ground y={196} />
            <StandingLeg outfit={RESCUER} hipX={82} ankleX={100} />
            <StandingLeg outfit={RESCUER} hipX={80} ankleX={52} />
            <Torso outfit={RESCUER} view="profile" shoulders={[96, 44]} hips={[81, 98]} />
            <Head outfit={RESCUER} view="profile" center={[102, 21]} angle={12} />
            <StandingLeg outfit={CASUALTY} hipX={108} ankleX={124} />
            <StandingLeg outfit={CASUALTY} hipX={106} ankleX={106} />
            <Arm
                outfit={CASUALTY}
                shoulder={[132, 52]}
                elbow={[156, 72]}
                wrist={[176, 90]}
                hand={{ pose: 'edge' }}
            />
            <Torso outfit={CASUALTY} view="profile" shoulders={[133, 48]} hips={[108, 99]} />
            <Head outfit={CASUALTY} view="profile" center={[147, 29]} angle={35} />
            <Hand wrist={[131, 76]} color={RESCUER.skin} pose="fist" angle={85} />
            <Arm
                outfit={RESCUER}
                shoulder={[96, 48]}
                elbow={[98, 80]}
                wrist={[123, 85]}
                hand={{ pose: 'fist', angle: 0 }}
            />
            <Arrow from={[166, 110]} via={[148, 110]} to={[142, 96]} />
            <Measure center={[166, 134]} text="× 5" size={14} />
            <G transform={createTransform([245, 72], 0, false, 1.45)}>
                <FistPosition />
            </G>
        </G>
    );
}

/** Sits with one thigh sloping down, and cups the baby's head with the far hand. */
function SeatedRescuer(): ReactElement {
    return (
        <G>
            <Stroke path="M50 90V198M50 141H92V198" color={COLORS.metal} width={5} />
            <Leg
                outfit={RESCUER}
                hip={[72, 128]}
                knee={[128, 147]}
                ankle={[146, 190]}
                footAngle={0}
            />
            <Arm
                outfit={RESCUER}
                shoulder={[88, 78]}
                elbow={[106, 122]}
                wrist={[143, 137]}
                hand={{ pose: 'edge', angle: 12 }}
            />
            <Torso outfit={RESCUER} view="profile" shoulders={[84, 72]} hips={[69, 124]} />
            <Head outfit={RESCUER} view="profile" center={[95, 51]} angle={30} />
        </G>
    );
}

/** Lies along the seated rescuer's thigh, with the head lower than the chest. */
function Baby({ isFaceUp = false }: { isFaceUp?: boolean }): ReactElement {
    const legPath =
        createSegmentPath([-26, 1], [-33, 12], 5.5, 4.5) +
        createSegmentPath([-33, 12], [-44, 11], 4.5, 3.2) +
        createSegmentPath([-45, 11], [-46, 16], 3, 2.4);
    const armPath =
        createSegmentPath([1, 0], [-4, 11], 3.8, 3.2) +
        createSegmentPath([-4, 11], [2, 19], 3.2, 2.8);
    const restingArmPath =
        createSegmentPath([1, -2], [-10, -6], 3.8, 3.2) +
        createSegmentPath([-10, -6], [-19, -4], 3.2, 2.8);
    return (
        <G transform={createTransform([137, 120], 22, isFaceUp)}>
            <Shape color={CASUALTY.skin} path={legPath} />
            <Shape color={CASUALTY.shirt} path={createSegmentPath([-24, 0], [0, 0], 9.5, 9)} />
            <G transform={createTransform([17, 0], 90, false, 0.8)}>
                <Head outfit={CASUALTY} view="profile" center={[0, 0]} />
            </G>
            <Shape color={CASUALTY.skin} path={isFaceUp ? restingArmPath : armPath} />
        </G>
    );
}

/** The back blows and the chest thrusts differ only in which way the baby faces. */
function InfantChokingAid({ isFaceUp }: { isFaceUp: boolean }): ReactElement {
    return (
        <G>
            <SeatedRescuer />
            <Baby isFaceUp={isFaceUp} />
            <Target center={[134, 110]} radius={6} />
            <Arm
                outfit={RESCUER}
                shoulder={[85, 75]}
                elbow={[116, 80]}
                wrist={[134, 104]}
                hand={{ pose: 'edge', angle: -12 }}
            />
            <Arrow from={[147, 66]} to={[141, 88]} width={3} />
            <Measure center={[180, 74]} text="× 5" size={10} />
        </G>
    );
}

export function InfantBackBlows(): ReactElement {
    return <InfantChokingAid isFaceUp={false} />;
}

export function InfantChestThrusts(): ReactElement {
    return <InfantChokingAid isFaceUp />;
}
