import { uploadedPhotoSchema } from '@waypost/common';
import { createZodDto } from 'nestjs-zod';

export class UploadedPhotoDto extends createZodDto(uploadedPhotoSchema) {}
