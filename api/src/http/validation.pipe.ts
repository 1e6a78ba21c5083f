import { HttpStatus, Injectable, type ArgumentMetadata, type PipeTransform } from '@nestjs/common';
import { z } from 'zod';

import { ProblemException } from './problem.exception';

const MAX_REPORTED_ERRORS = 20;
const MAX_QUOTED_LENGTH = 40;

function describeIssue({ path, message, input }: z.core.$ZodIssue): string {
    const name = z.core.toDotPath(path) || 'input';
    const isQuotable = ['number', 'string'].includes(typeof input) && !/password/i.test(name);
    const received = isQuotable ? ` (received ${String(input).slice(0, MAX_QUOTED_LENGTH)})` : '';
    return `${name}: ${message}${received}`;
}

/** Parses `input`, or throws the 400 problem that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
    const result = schema.safeParse(input, { reportInput: true });
    if (result.success) {
        return result.data;
    }
    const issues = result.error.issues.slice(0, MAX_REPORTED_ERRORS);
    throw new ProblemException(HttpStatus.BAD_REQUEST, issues.map(describeIssue).join('; '), {
        errors: issues.map(({ path, message }) => ({ path: path.join('.'), message })),
    });
}

/** Validates each handler argument whose class comes from `createZodDto`. */
@Injectable()
export class ValidationPipe implements PipeTransform {
    transform(value: unknown, { metatype }: ArgumentMetadata): unknown {
        const schema = (metatype as { schema?: z.ZodType } | undefined)?.schema;
        return schema ? parseInput(schema, value) : value;
    }
}
