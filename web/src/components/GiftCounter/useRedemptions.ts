import { useMutation } from '@tanstack/react-query';
import { redemptionResultSchema, type RedemptionResult } from '@waypost/common';
import { useState } from 'react';

import { requestJson } from '../../api/apiClient';

const MAX_RESULT_COUNT = 10;

interface Redemptions {
    redeem: (text: string) => void;
    retry: () => void;
    isPending: boolean;
    error: Error | null;
    /** The answer to the last submission; undefined while it is pending and when it failed. */
    currentResult: RedemptionResult | undefined;
    /** Newest first, without `currentResult`. */
    earlierResults: RedemptionResult[];
}

export function useRedemptions(): Redemptions {
    const [results, setResults] = useState<RedemptionResult[]>([]);
    const { mutate, variables, isPending, error, data } = useMutation({
        // Scans in quick succession are sent in order.
        scope: { id: 'redemptions' },
        mutationFn: (text: string) =>
            requestJson('/staff/redemptions', redemptionResultSchema, {
                method: 'POST',
                body: { text },
            }),
        onSuccess: (result) =>
            setResults((previous) => [result, ...previous].slice(0, MAX_RESULT_COUNT)),
    });
    return {
        redeem: mutate,
        retry: () => variables && mutate(variables),
        isPending,
        error,
        currentResult: data,
        earlierResults: results.filter((result) => result !== data),
    };
}
