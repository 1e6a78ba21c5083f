import {
    attributionUpdateSchema,
    borderMinutesUpdateSchema,
    collectionNameSchema,
    collectionOverviewSchema,
    editableItemSchema,
    idSchema,
    itemCreationSchema,
    itemPageSchema,
    itemQuerySchema,
    itemRemovalQuerySchema,
    itemUpdateSchema,
    languageSchema,
} from '@waypost/common';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

const collectionParametersSchema = z.object({ name: collectionNameSchema });

export class LanguageQueryDto extends createZodDto(
    z.object({ lang: languageSchema.default('en') }),
) {}
export class CollectionParametersDto extends createZodDto(collectionParametersSchema) {}
export class ItemParametersDto extends createZodDto(
    collectionParametersSchema.extend({ id: idSchema }),
) {}
export class CollectionOverviewDto extends createZodDto(collectionOverviewSchema) {}
export class AttributionUpdateDto extends createZodDto(attributionUpdateSchema) {}
export class ItemQueryDto extends createZodDto(itemQuerySchema) {}
export class ItemPageDto extends createZodDto(itemPageSchema) {}
export class EditableItemDto extends createZodDto(editableItemSchema) {}
export class ItemCreationDto extends createZodDto(itemCreationSchema) {}
export class ItemUpdateDto extends createZodDto(itemUpdateSchema) {}
export class ItemRemovalQueryDto extends createZodDto(itemRemovalQuerySchema) {}
export class BorderMinutesUpdateDto extends createZodDto(borderMinutesUpdateSchema) {}
