import { Module } from '@nestjs/common';

import { OfficeController } from './office.controller';

@Module({ controllers: [OfficeController] })
export class OfficeModule {}
