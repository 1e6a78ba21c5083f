import { defineText } from '../defineText';
import { defineTopic } from './defineTopic';
import { SOURCES } from './sources';

export const RECOVERY_POSITION = defineTopic({
    id: 'recovery-position',
    group: 'breathing',
    title: defineText('Recovery position', '復原臥式', '复原卧位'),
    summary: defineText(
        'No response, but breathing normally',
        '沒有反應，但呼吸正常',
        '没有反应，但呼吸正常',
    ),
    emergencyAdvice: defineText(
        'Call 999 for anyone who does not wake. If they are not breathing normally, start CPR instead.',
        '任何人叫不醒都要致電 999。如沒有正常呼吸，應改做心肺復甦法。',
        '任何人叫不醒都要拨打 999。如没有正常呼吸，应改做心肺复苏法。',
    ),
    steps: [
        defineText(
            'Put the near arm out\nKneel beside them. Place the arm nearest you at a right angle to the body, elbow bent and palm up.',
            '把近你的手臂向外放\n跪在患者身旁，把近你的手臂放成與身體成直角，手肘屈曲，掌心向上。',
            '把靠近你的手臂向外放\n跪在患者身旁，把靠近你的手臂放成与身体成直角，手肘屈曲，掌心向上。',
        ),
        defineText(
            'Bring the far hand to the cheek\nTake the other arm across the chest. Hold the back of that hand against the cheek nearest you.',
            '把另一隻手貼在臉頰\n把較遠的手臂橫過胸前，手背貼住近你一邊的臉頰，並按住不放。',
            '把另一只手贴在脸颊\n把较远的手臂横过胸前，手背贴住靠近你一边的脸颊，并按住不放。',
        ),
        defineText(
            'Bend the far knee and pull it towards you\nRaise the knee until the foot is flat on the ground. Pull on it to roll them gently onto their side.',
            '屈起較遠的膝部，拉向自己\n提起膝部至腳掌平放地上，再拉動膝部，讓患者慢慢轉為側臥。',
            '屈起较远的膝部，拉向自己\n提起膝部至脚掌平放地上，再拉动膝部，让患者慢慢转为侧卧。',
        ),
        defineText(
            'Open the airway\nSet the top leg at a right angle. Tilt the head back gently and lift the chin, with their hand under the cheek.',
            '暢通氣道\n把上面的腿屈成直角。頭部輕輕後仰、提起下巴，手仍墊在臉頰下。',
            '畅通气道\n把上面的腿屈成直角。头部轻轻后仰、提起下巴，手仍垫在脸颊下。',
        ),
        defineText(
            'Stay and watch their breathing\nIf normal breathing stops, roll them onto their back and start CPR.',
            '留在身旁，觀察呼吸\n如不再正常呼吸，把患者轉回仰臥，開始心肺復甦法。',
            '留在身旁，观察呼吸\n如不再正常呼吸，把患者转回仰卧，开始心肺复苏法。',
        ),
    ],
    cautions: [
        defineText(
            'If the neck or back may be injured, do not move them unless the airway is blocked or they are in danger.',
            '如頸部或背部可能受傷，除非氣道受阻或身處險境，否則不要移動患者。',
            '如颈部或背部可能受伤，除非气道受阻或身处险境，否则不要移动患者。',
        ),
    ],
    illustrations: [
        { stepNumber: 1, name: 'recoveryArm' },
        { stepNumber: 2, name: 'recoveryCheek' },
        { stepNumber: 3, name: 'recoveryKnee' },
        { stepNumber: 4, name: 'recoverySide' },
    ],
    relatedTopicIds: ['adult-cpr', 'child-cpr'],
    sources: [SOURCES.nhsRecovery, SOURCES.nationalFirstAid],
});
