import { defineText } from '../defineText';
import { defineTopic } from './defineTopic';
import { SOURCES } from './sources';

export const ADULT_CPR = defineTopic({
    id: 'adult-cpr',
    group: 'breathing',
    title: defineText('CPR for an adult', '成人心肺復甦法', '成人心肺复苏法'),
    summary: defineText(
        'No response and not breathing normally',
        '沒有反應，也沒有正常呼吸',
        '没有反应，也没有正常呼吸',
    ),
    emergencyAdvice: defineText(
        'Call 999 now. Put the phone on speaker and start CPR.',
        '立即致電 999，開啟擴音，然後開始心肺復甦法。',
        '立即拨打 999，开启免提，然后开始心肺复苏法。',
    ),
    steps: [
        defineText(
            'Check response and breathing\nIf it is safe to approach, shake their shoulders and shout. Watch for normal breathing for no more than 10 seconds. Occasional gasps are not normal breathing.',
            '檢查反應和呼吸\n確認環境安全，輕搖肩膀並大聲呼喚。用不多於 10 秒觀察有沒有正常呼吸。間中喘一口氣不算正常呼吸。',
            '检查反应和呼吸\n确认环境安全，轻摇肩膀并大声呼唤。用不多于 10 秒观察有没有正常呼吸。偶尔喘一口气不算正常呼吸。',
        ),
        defineText(
            'Put your hands on the centre of the chest\nLay them on their back and kneel beside them. Use the heel of one hand, put the other on top and lock your fingers.',
            '雙手放在胸口中央\n讓患者仰臥，跪在他身旁。一隻手的掌根放在胸口，另一隻手疊在上面，十指緊扣。',
            '双手放在胸口中央\n让患者仰卧，跪在他身旁。一只手的掌根放在胸口，另一只手叠在上面，十指紧扣。',
        ),
        defineText(
            'Push hard and fast\nArms straight, shoulders over your hands. Press 5–6 cm deep, 100–120 times a minute. Let the chest rise fully each time.',
            '用力、快速按壓\n手臂伸直，肩膀在雙手正上方。按下 5 至 6 厘米，每分鐘 100 至 120 次。每次讓胸口完全回彈。',
            '用力、快速按压\n手臂伸直，肩膀在双手正上方。按下 5 至 6 厘米，每分钟 100 至 120 次。每次让胸口完全回弹。',
        ),
        defineText(
            'If trained, give 2 breaths after every 30 pushes\nTilt the head back, lift the chin, pinch the nose and blow until the chest rises. Pause for under 10 seconds. If untrained, just keep pushing.',
            '如曾受訓，每按 30 次吹氣 2 次\n按額提起下巴，捏住鼻子，吹氣至胸口升起。停頓要少於 10 秒。未受訓練就持續按壓。',
            '如曾受训，每按 30 次吹气 2 次\n按额提起下巴，捏住鼻子，吹气至胸口升起。停顿要少于 10 秒。未受训练就持续按压。',
        ),
        defineText(
            'Use an AED as soon as one arrives\nSend someone else to fetch it. Switch it on and do what it says. Nobody touches the person during a shock.',
            '自動心臟去顫器（AED）一到就使用\n請其他人去取。開機後跟隨語音指示。電擊時任何人都不可接觸患者。',
            '自动体外除颤器（AED）一到就使用\n请其他人去取。开机后跟随语音指示。电击时任何人都不可接触患者。',
        ),
        defineText(
            'Keep going\nContinue until help takes over or they breathe normally. If you have a helper, swap every 2 minutes.',
            '不要停\n繼續至救護員接手或患者回復正常呼吸。如有人幫忙，每 2 分鐘換人。',
            '不要停\n继续至救护员接手或患者恢复正常呼吸。如有人帮忙，每 2 分钟换人。',
        ),
    ],
    cautions: [
        defineText(
            'Do not leave the person to look for an AED.',
            '不要離開患者去找 AED。',
            '不要离开患者去找 AED。',
        ),
    ],
    illustrations: [
        { stepNumber: 2, name: 'cprHands' },
        { stepNumber: 3, name: 'cprPosture' },
        { stepNumber: 4, name: 'openAirway' },
    ],
    hasMetronome: true,
    relatedTopicIds: ['recovery-position', 'child-cpr', 'drowning'],
    sources: [SOURCES.ahaCpr2025, SOURCES.stJohn, SOURCES.stJohnMalta, SOURCES.nhsFirstAid],
});

export const CHILD_CPR = defineTopic({
    id: 'child-cpr',
    group: 'breathing',
    title: defineText('CPR for a child or baby', '兒童及嬰兒心肺復甦法', '儿童及婴儿心肺复苏法'),
    summary: defineText(
        'A child has no response and is not breathing normally',
        '孩子沒有反應，也沒有正常呼吸',
        '孩子没有反应，也没有正常呼吸',
    ),
    emergencyAdvice: defineText(
        'Have someone call 999 now. If you are alone, give 1 minute of CPR, then call on speaker.',
        '請人立即致電 999。如只有你一人，先做 1 分鐘心肺復甦法，再用擴音致電。',
        '请人立即拨打 999。如只有你一人，先做 1 分钟心肺复苏法，再用免提打电话。',
    ),
    steps: [
        defineText(
            'Open the airway\nLay them on their back on a firm surface. With a hand on the forehead, lift the chin. Tilt a child’s head back gently; keep a baby’s head in line with the body.',
            '暢通氣道\n讓孩子仰臥在硬的平面。一手按額，一手提起下巴。兒童的頭輕輕後仰；嬰兒的頭與身體保持成一直線。',
            '畅通气道\n让孩子仰卧在硬的平面。一手按额，一手提起下巴。儿童的头轻轻后仰；婴儿的头与身体保持成一直线。',
        ),
        defineText(
            'Give 5 breaths first\nChild: pinch the nose and cover the mouth with yours.\nBaby under 1: cover both mouth and nose.\nBlow gently for 1 second, until the chest rises.',
            '先吹氣 5 次\n兒童：捏住鼻子，用口封住他的口。\n1 歲以下嬰兒：同時封住口和鼻。\n每次輕吹 1 秒，至胸口升起。',
            '先吹气 5 次\n儿童：捏住鼻子，用口封住他的口。\n1 岁以下婴儿：同时封住口和鼻。\n每次轻吹 1 秒，至胸口升起。',
        ),
        defineText(
            'Push the centre of the chest 30 times\nChild: heel of one hand, or both hands for a bigger child, about 5 cm deep.\nBaby: two thumbs with your hands around the chest, or the heel of one hand, about 4 cm deep.\nPush 100–120 times a minute.',
            '按壓胸口中央 30 次\n兒童：用一隻手的掌根（較大的兒童可用雙手），按下約 5 厘米。\n嬰兒：雙手環抱胸部用兩隻拇指按，或用一隻手的掌根，按下約 4 厘米。\n每分鐘 100 至 120 次。',
            '按压胸口中央 30 次\n儿童：用一只手的掌根（较大的儿童可用双手），按下约 5 厘米。\n婴儿：双手环抱胸部用两只拇指按，或用一只手的掌根，按下约 4 厘米。\n每分钟 100 至 120 次。',
        ),
        defineText(
            'Repeat 2 breaths and 30 pushes\nBreaths matter for children, because the cause is usually a breathing problem. Continue until help takes over or they breathe normally.',
            '重複吹氣 2 次、按壓 30 次\n兒童心跳停止多因呼吸問題，所以吹氣很重要。繼續至救護員接手或孩子回復正常呼吸。',
            '重复吹气 2 次、按压 30 次\n儿童心跳停止多因呼吸问题，所以吹气很重要。继续至救护员接手或孩子恢复正常呼吸。',
        ),
        defineText(
            'Use an AED if someone brings one\nSwitch it on and do what it says.',
            '如有人取來 AED，立即使用\n開機後跟隨語音指示。',
            '如有人取来 AED，立即使用\n开机后跟随语音指示。',
        ),
    ],
    cautions: [
        defineText(
            'Do not leave the child to make the call or to look for an AED.',
            '不要離開孩子去打電話或找 AED。',
            '不要离开孩子去打电话或找 AED。',
        ),
        defineText(
            'Do not press the soft part under the chin. It can block the airway.',
            '不要按壓下巴下面的軟組織，以免阻塞氣道。',
            '不要按压下巴下面的软组织，以免阻塞气道。',
        ),
    ],
    illustrations: [
        { stepNumber: 3, name: 'childCpr' },
        { stepNumber: 3, name: 'infantCpr' },
    ],
    hasMetronome: true,
    relatedTopicIds: ['infant-choking', 'choking', 'recovery-position'],
    sources: [
        SOURCES.stJohn,
        SOURCES.stJohnMalta,
        SOURCES.nhsInfantCpr,
        SOURCES.ahaCpr2025,
        SOURCES.nationalFirstAid,
    ],
});
