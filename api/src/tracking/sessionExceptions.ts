import { GoneException, NotFoundException } from '@nestjs/common';

export class UnknownSessionException extends NotFoundException {
    constructor() {
        super('No session has this id');
    }
}

export class EndedSessionException extends GoneException {
    constructor() {
        super('The session was stopped or has expired');
    }
}
