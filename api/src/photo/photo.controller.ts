import { Controller, Get, Param, Post, Req, Res } from '@nestjs/common';
import { ApiConsumes, ApiCreatedResponse, ApiProduces } from '@nestjs/swagger';
import { MAX_PHOTO_BYTES, type StaffAccount, type UploadedPhoto } from '@waypost/common';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { CurrentStaff, Public, RequireRole } from '../auth/access.decorators';
import { readUploadedFiles } from '../import/readUploadedFiles';
import { UploadedPhotoDto } from './interfaces/photo.dto';
import { PhotoService } from './photo.service';

const UPLOAD_LIMITS = { maxFileCount: 1, maxTotalBytes: MAX_PHOTO_BYTES };
const SECONDS_PER_YEAR = 365 * 24 * 60 * 60;

@Controller()
export class PhotoController {
    constructor(private readonly photoService: PhotoService) {}

    @Post('editing/photos')
    @RequireRole('editor')
    @ApiConsumes('multipart/form-data')
    @ApiCreatedResponse({ type: UploadedPhotoDto })
    async uploadPhoto(
        @CurrentStaff() editor: StaffAccount,
        @Req() request: FastifyRequest,
    ): Promise<UploadedPhoto> {
        const [file] = await readUploadedFiles(request, UPLOAD_LIMITS);
        return this.photoService.savePhoto(editor, file.content);
    }

    @Get('photos/:id.jpg')
    @Public()
    @ApiProduces('image/jpeg')
    async getPhoto(@Param('id') id: string, @Res() reply: FastifyReply): Promise<void> {
        const jpeg = await this.photoService.getJpeg(id);
        reply
            .type('image/jpeg')
            .header('cache-control', `public, max-age=${SECONDS_PER_YEAR}, immutable`)
            .header('cross-origin-resource-policy', 'cross-origin')
            .send(jpeg);
    }
}
