import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { PhotoEntity } from './interfaces/photo.entity';
import { PhotoController } from './photo.controller';
import { PhotoService } from './photo.service';

@Module({
    imports: [TypeOrmModule.forFeature([PhotoEntity])],
    controllers: [PhotoController],
    providers: [PhotoService],
})
export class PhotoModule {}
