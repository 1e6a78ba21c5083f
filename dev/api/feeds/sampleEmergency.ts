import type { INestApplicationContext } from '@nestjs/common';
import { AlertEditingService } from '@waypost/api/alert/alertEditing.service';
import { AlertEntity } from '@waypost/api/alert/interfaces/alert.entity';
import type { AlertDraft } from '@waypost/common';
import { DataSource } from 'typeorm';

const ALERT_ID = '5a3f1e00-0000-4000-8000-000000000001';

const DRAFT: AlertDraft = {
    type: 'emergency',
    level: 'none',
    destination: null,
    countryCode: null,
    scope: null,
    title: {
        en: 'Drill: hill fire near Tai Mo Shan',
        'zh-Hant': '演習：大帽山附近山火',
        'zh-Hans': '演习：大帽山附近山火',
    },
    body: {
        en: 'This is a sample, not a real emergency.\nMacLehose Trail section 8 is closed. Stay away from the area.',
        'zh-Hant': '這是示例，並非真實緊急事故。\n麥理浩徑第八段已封閉，請遠離該範圍。',
        'zh-Hans': '这是示例，并非真实紧急事故。\n麦理浩径第八段已封闭，请远离该范围。',
    },
    expiresAt: null,
};

/** No feed issues emergencies. It is published once, so an editor's change survives a restart. */
export async function publishSampleEmergency(application: INestApplicationContext): Promise<void> {
    if (!(await application.get(DataSource).manager.existsBy(AlertEntity, { id: ALERT_ID }))) {
        await application
            .get(AlertEditingService)
            .publishAlert(null, { id: ALERT_ID, draft: DRAFT }, { isSample: true });
    }
}

/** Keeps the sample of an earlier run from standing among the real alerts. */
export async function withdrawSampleEmergency(application: INestApplicationContext): Promise<void> {
    const { manager } = application.get(DataSource);
    const alert = await manager.findOneBy(AlertEntity, { id: ALERT_ID });
    if (alert?.withdrawnAt === null) {
        await application.get(AlertEditingService).withdrawAlert(null, ALERT_ID, alert.version);
    }
}
