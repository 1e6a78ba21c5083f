import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { KeyModule } from '../key/key.module';
import { CredentialService } from './credential.service';
import { StaffAccountEntity } from './interfaces/staffAccount.entity';
import { StaffSessionEntity } from './interfaces/staffSession.entity';
import { StaffController } from './staff.controller';
import { StaffService } from './staff.service';

@Module({
    imports: [KeyModule, TypeOrmModule.forFeature([StaffAccountEntity, StaffSessionEntity])],
    controllers: [StaffController],
    providers: [CredentialService, StaffService],
    exports: [CredentialService],
})
export class StaffModule {}
