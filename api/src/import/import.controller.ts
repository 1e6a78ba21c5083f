import { Controller, HttpCode, HttpStatus, Param, Post, Query, Req } from '@nestjs/common';
import { ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import {
    MAX_IMPORT_BYTES,
    MAX_IMPORT_FILE_COUNT,
    type ImportPreview,
    type StaffAccount,
} from '@waypost/common';
import type { FastifyRequest } from 'fastify';

import { CurrentStaff, RequireRole } from '../auth/access.decorators';
import { CollectionParametersDto } from '../content/interfaces/content.dto';
import { ProblemException } from '../http/problem.exception';
import { ImportService } from './import.service';
import { ImportError } from './importError';
import { ImportCommitQueryDto, ImportPreviewDto, ImportQueryDto } from './interfaces/import.dto';
import { readUploadedFiles } from './readUploadedFiles';

const UPLOAD_LIMITS = { maxFileCount: MAX_IMPORT_FILE_COUNT, maxTotalBytes: MAX_IMPORT_BYTES };

function rethrowAsProblem(error: unknown): never {
    if (!(error instanceof ImportError)) {
        throw error;
    }
    const problems = error.issueCount === 1 ? '1 problem' : `${error.issueCount} problems`;
    throw new ProblemException(
        HttpStatus.UNPROCESSABLE_ENTITY,
        `The files have ${problems}. Nothing was imported.`,
        { errors: error.issues },
    );
}

@Controller('editing/collections/:name')
@RequireRole('editor')
@ApiConsumes('multipart/form-data')
export class ImportController {
    constructor(private readonly importService: ImportService) {}

    @Post('import-previews')
    @HttpCode(HttpStatus.OK)
    @ApiOkResponse({ type: ImportPreviewDto })
    async previewImport(
        @Req() request: FastifyRequest,
        @Param() { name }: CollectionParametersDto,
        @Query() query: ImportQueryDto,
    ): Promise<ImportPreview> {
        const files = await readUploadedFiles(request, UPLOAD_LIMITS);
        return this.importService.previewUpload(name, files, query).catch(rethrowAsProblem);
    }

    @Post('imports')
    @HttpCode(HttpStatus.OK)
    @ApiOkResponse({ type: ImportPreviewDto })
    async commitImport(
        @CurrentStaff() editor: StaffAccount,
        @Req() request: FastifyRequest,
        @Param() { name }: CollectionParametersDto,
        @Query() query: ImportCommitQueryDto,
    ): Promise<ImportPreview> {
        const files = await readUploadedFiles(request, UPLOAD_LIMITS);
        return this.importService.commitUpload(editor, name, files, query).catch(rethrowAsProblem);
    }
}
