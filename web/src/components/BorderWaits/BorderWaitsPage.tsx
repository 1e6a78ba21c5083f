import { Button } from '@mantine/core';
import { mdiBoomGateOutline } from '@mdi/js';
import { storedControlPointSchema } from '@waypost/common';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { useItemPage } from '../../api/editing.api';
import { EmptyState, PageHeader, QueryView } from '../ui';
import { BorderWaitsForm } from './BorderWaitsForm';

const MAX_CONTROL_POINT_COUNT = 100;

export function BorderWaitsPage(): ReactElement {
    const query = useItemPage('control-points', { limit: MAX_CONTROL_POINT_COUNT });
    return (
        <>
            <PageHeader
                title="Border waits"
                description="Enter the minutes as they are now. A control point that you leave blank keeps its last report; if you fill in one direction, the other becomes unknown."
            />
            <QueryView query={query}>
                {({ items }) =>
                    items.length > 0 ? (
                        <BorderWaitsForm
                            controlPoints={items.map(({ item }) =>
                                storedControlPointSchema.parse(item),
                            )}
                        />
                    ) : (
                        <EmptyState
                            icon={mdiBoomGateOutline}
                            title="No control points yet"
                            action={
                                <Button component={Link} to="/content/control-points/new">
                                    Add control point
                                </Button>
                            }
                        />
                    )
                }
            </QueryView>
        </>
    );
}
