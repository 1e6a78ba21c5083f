import { defineTranslations } from '../defineTranslations';

export const firstAid = defineTranslations({
    title: ['First aid', '急救', '急救'],
    summary: ['Step by step, works offline', '逐步指引，可離線使用', '逐步指引，可离线使用'],
    'group.breathing': ['Collapsed or choking', '昏迷或哽塞', '昏迷或气道梗阻'],
    'group.illness': ['Sudden illness', '急病', '急病'],
    'group.injury': ['Injuries', '受傷', '受伤'],
    'group.outdoor': ['Outdoors', '戶外意外', '户外意外'],
    step: [
        'Step {{stepNumber}}: {{heading}}',
        '第 {{stepNumber}} 步：{{heading}}',
        '第 {{stepNumber}} 步：{{heading}}',
    ],
    cautions: ['What not to do', '切勿這樣做', '切勿这样做'],
    related: ['You may also need', '你可能還需要', '你可能还需要'],
    disclaimer: [
        'This guide does not replace training or medical advice. If the 999 operator gives you instructions, follow those.',
        '本指引不能取代急救訓練或醫生意見。如 999 接線員給予指示，請以其指示為準。',
        '本指引不能取代急救训练或医生意见。如 999 接线员给予指示，请以其指示为准。',
    ],
    'metronome.start': ['Start beat', '開始節拍', '开始节拍'],
    'metronome.stop': ['Stop beat', '停止節拍', '停止节拍'],
    'metronome.rate': [
        'Push on each beat · {{value}} a minute',
        '每一拍按一下 · 每分鐘 {{value}} 次',
        '每一拍按一下 · 每分钟 {{value}} 次',
    ],
    'metronome.soundStopped': [
        'Sound is off. Follow the light.',
        '聲音已停止，請跟隨燈號按壓。',
        '声音已停止，请跟随闪灯按压。',
    ],
    'metronome.resumeSound': ['Turn the sound back on', '重新播放聲音', '重新播放声音'],
    'metronome.lockScreenTitle': ['CPR beat', '心肺復甦節拍', '心肺复苏节拍'],
    'illustration.cprHands': [
        'Two hands, one on the other, on the centre of the chest',
        '雙手交疊，放在胸口中央',
        '双手交叠，放在胸口中央',
    ],
    'illustration.cprPosture': [
        'The rescuer kneels beside the chest, arms straight, shoulders above the hands',
        '施救者跪在胸旁，手臂伸直，肩膀在雙手正上方',
        '施救者跪在胸旁，手臂伸直，肩膀在双手正上方',
    ],
    'illustration.openAirway': [
        'One hand tilts the forehead back while two fingers lift the chin',
        '一手按額使頭後仰，兩指提起下巴',
        '一手按额使头后仰，两指提起下巴',
    ],
    'illustration.childCpr': [
        'The heel of one hand presses the centre of the child’s chest, the arm straight',
        '手臂伸直，用一隻手的掌根按壓兒童的胸口中央',
        '手臂伸直，用一只手的掌根按压儿童的胸口中央',
    ],
    'illustration.infantChestThrusts': [
        'The baby lies face up along the thigh, with the heel of a hand on the chest',
        '嬰兒面向上躺在大腿上，掌根按在胸口',
        '婴儿面向上躺在大腿上，掌根按在胸口',
    ],
    'illustration.legsRaised': [
        'The person lies flat with the legs raised on a bag',
        '患者平躺，雙腿用背囊墊高',
        '患者平躺，双腿用背包垫高',
    ],
    'illustration.infantCpr': [
        'Both hands circle the baby’s chest, with the thumbs on its centre',
        '雙手環抱嬰兒胸部，兩隻拇指按在胸口中央',
        '双手环抱婴儿胸部，两只拇指按在胸口中央',
    ],
    'illustration.backBlows': [
        'The person leans forward, supported at the chest, and is struck between the shoulder blades',
        '患者向前傾，施救者承托其胸部，拍打肩胛骨之間',
        '患者向前倾，施救者支撑其胸部，拍打肩胛骨之间',
    ],
    'illustration.abdominalThrusts': [
        'From behind, the rescuer holds a fist above the navel and pulls in and up',
        '施救者在背後把拳頭放在肚臍上方，向內、向上拉',
        '施救者在背后把拳头放在肚脐上方，向内、向上拉',
    ],
    'illustration.infantBackBlows': [
        'The baby lies face down along the rescuer’s thigh, head low and supported',
        '嬰兒面向下伏在施救者大腿上，頭部放低並有承托',
        '婴儿面向下伏在施救者大腿上，头部放低并有支撑',
    ],
    'illustration.recoveryArm': [
        'The near arm lies at a right angle to the body, elbow bent',
        '較近的手臂與身體成直角，手肘屈曲',
        '较近的手臂与身体成直角，手肘屈曲',
    ],
    'illustration.recoveryCheek': [
        'The far arm crosses the chest, its hand held against the near cheek',
        '較遠的手臂橫過胸前，手背貼住較近的臉頰',
        '较远的手臂横过胸前，手背贴住较近的脸颊',
    ],
    'illustration.recoveryKnee': [
        'The rescuer pulls the raised far knee to roll the person over',
        '施救者拉動屈起的膝部，使患者轉身',
        '施救者拉动屈起的膝部，使患者转身',
    ],
    'illustration.recoverySide': [
        'The person lies on their side, top knee bent, head tilted back on their hand',
        '患者側臥，上面的膝部屈曲，頭部後仰並枕在手上',
        '患者侧卧，上面的膝部屈曲，头部后仰并枕在手上',
    ],
    'illustration.directPressure': [
        'Both hands press a pad onto a wound on the thigh',
        '雙手把敷料按在大腿的傷口上',
        '双手把敷料按在大腿的伤口上',
    ],
    'illustration.tourniquet': [
        'A tourniquet on the thigh, 5 to 7 centimetres above the wound',
        '止血帶綁在大腿傷口上方 5 至 7 厘米',
        '止血带绑在大腿伤口上方 5 至 7 厘米',
    ],
    'illustration.coolBurn': [
        'A burnt forearm is held under a running tap',
        '把燒傷的前臂放在水龍頭下沖水',
        '把烧伤的前臂放在水龙头下冲水',
    ],
    'illustration.supportLeg': [
        'Hands hold the knee and ankle of a broken shin, with rolled padding beside it',
        '雙手扶住骨折小腿的膝部和腳踝，旁邊墊着捲起的衣物',
        '双手扶住骨折小腿的膝部和脚踝，旁边垫着卷起的衣物',
    ],
});
