import { Button, Group, Text } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

interface PagerProps {
    /** The position in the list, such as "51–100 of 168". */
    summary: string;
    hasPrevious: boolean;
    hasNext: boolean;
    onPrevious: () => void;
    onNext: () => void;
}

export function Pager({
    summary,
    hasPrevious,
    hasNext,
    onPrevious,
    onNext,
}: PagerProps): ReactElement {
    function changePage(onChange: () => void): void {
        onChange();
        window.scrollTo({ top: 0 });
    }

    return (
        <Group component="nav" aria-label="Pages" justify="space-between">
            <Text c="dimmed">{summary}</Text>
            {(hasPrevious || hasNext) && (
                <Group gap="xs">
                    <Button
                        variant="default"
                        leftSection={<Icon path={mdiChevronLeft} />}
                        disabled={!hasPrevious}
                        onClick={() => changePage(onPrevious)}
                    >
                        Previous
                    </Button>
                    <Button
                        variant="default"
                        rightSection={<Icon path={mdiChevronRight} />}
                        disabled={!hasNext}
                        onClick={() => changePage(onNext)}
                    >
                        Next
                    </Button>
                </Group>
            )}
        </Group>
    );
}
