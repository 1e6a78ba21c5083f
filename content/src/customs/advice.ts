import { defineText } from '../defineText';

export const DO_NOT_CARRY = defineText(
    'Don’t carry it, in hand luggage or checked baggage.',
    '切勿攜帶，不論手提或寄艙行李。',
    '切勿携带，不论手提或托运行李。',
);

export const OBTAIN_LICENCE = defineText(
    'Get the licence or permit before you travel, and declare the item to Customs.',
    '出發前先取得牌照或許可證，並向海關申報。',
    '出发前先取得牌照或许可证，并向海关申报。',
);

export const DECLARE_EXCESS = defineText(
    'Take the Red Channel and declare anything above the allowance to pay duty.',
    '超出免稅額須使用紅通道申報及繳稅。',
    '超出免税额须使用红通道申报及缴税。',
);
