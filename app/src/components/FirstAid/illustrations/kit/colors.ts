/** Mid tones with a dark outline, which read on the light and the dark panel alike. */
export const COLORS = {
    outline: '#1C2E35',
    hair: '#55403A',
    shoe: '#F4F7F6',
    cloth: '#FFFFFF',
    blood: '#C62839',
    arrow: '#E0344B',
    water: '#62B5F0',
    metal: '#AEBCC0',
    padding: '#9C8AD1',
    ground: '#7FA39D',
};

export interface Outfit {
    skin: string;
    shirt: string;
    trousers: string;
}

export const RESCUER: Outfit = { skin: '#E2A87F', shirt: '#2FA58F', trousers: '#4C83A0' };
export const CASUALTY: Outfit = { skin: '#F8D5B8', shirt: '#F5B83D', trousers: '#8C9BB0' };
