import { HttpException, type HttpStatus } from '@nestjs/common';
import type { Problem } from '@waypost/common';

export interface ProblemExtras {
    errors?: Problem['errors'];
    retryAfterSeconds?: number;
}

/** For an error response with field errors or Retry-After. Nest's exceptions serve for others. */
export class ProblemException extends HttpException {
    constructor(
        status: HttpStatus,
        detail: string,
        readonly extras: ProblemExtras,
    ) {
        super(detail, status);
    }
}
