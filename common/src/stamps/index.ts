export * from './giftCode';
export * from './redemption.schema';
export * from './stampSpots';
