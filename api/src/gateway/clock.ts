import { Injectable } from '@nestjs/common';

/** The API's only source of the current time, so that a test can move it. */
@Injectable()
export class Clock {
    getNow(): Date {
        return new Date();
    }
}
