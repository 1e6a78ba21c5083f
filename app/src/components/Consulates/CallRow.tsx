import type { ReactElement } from 'react';

import { formatPhoneNumber } from '../../services/formatter';
import { ListRow, IconTile, useLinks, type Tone } from '../ui';

interface CallRowProps {
    phone: string;
    description: string;
    tone?: Tone;
}

/** A number that the whole row dials. */
export function CallRow({ phone, description, tone }: CallRowProps): ReactElement {
    const { callNumber } = useLinks();
    return (
        <ListRow
            title={formatPhoneNumber(phone)}
            subtitle={description}
            trailing={<IconTile name="phone" tone={tone} />}
            onPress={() => callNumber(phone)}
        />
    );
}
