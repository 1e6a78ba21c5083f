import { useEffect, type ReactElement } from 'react';

import { ApiError } from '../../api/apiClient';
import { capitalizeText } from '../../domain/formatText';
import { Notice, Row, RowList } from '../ui';

export function ImportErrors({ error }: { error: Error }): ReactElement {
    const issues = (error instanceof ApiError && error.problem?.errors) || [];
    useEffect(() => {
        window.scrollTo({ top: 0 });
    }, [error]);
    return (
        <>
            <Notice tone="danger" title="These files cannot be imported">
                {error.message}
                {issues.length > 0 && ' Correct the files, then choose them again.'}
            </Notice>
            {issues.length > 0 && (
                <RowList label="Errors">
                    {issues.map(({ path, message }, index) => (
                        <Row key={index} title={capitalizeText(message)} description={path} />
                    ))}
                </RowList>
            )}
        </>
    );
}
