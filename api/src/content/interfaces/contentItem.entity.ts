import type { CollectionName, EditorAction } from '@waypost/common';
import { Column, Entity, PrimaryColumn } from 'typeorm';

import type { ContentItem } from '../itemText';

/** Where an item came from. `seed` and `sample` items are loaded at each start-up. */
export type ItemSource = 'sample' | 'seed' | 'import' | 'editor';

@Entity('content_item')
export class ContentItemEntity {
    @PrimaryColumn('text')
    collection!: CollectionName;

    @PrimaryColumn('text')
    id!: string;

    /** The order in which items are served. */
    @Column('integer')
    position!: number;

    @Column('json')
    item!: ContentItem;

    @Column('text', { name: 'search_text', select: false })
    searchText!: string;

    @Column('text')
    source!: ItemSource;

    /** Increases when a field that editors can write changes. */
    @Column('integer')
    version!: number;

    /** A removed item keeps its row, so that an import or a restart does not add it again. */
    @Column('boolean', { name: 'is_removed' })
    isRemoved!: boolean;

    /** Null while the item is as its source gave it. */
    @Column('text', { name: 'editor_action', nullable: true })
    editorAction!: EditorAction | null;

    @Column('text', { name: 'edited_by', nullable: true })
    editedBy!: string | null;

    @Column('timestamptz', { name: 'updated_at' })
    updatedAt!: Date;
}

/** The columns that a writer supplies. */
export type ItemRow = Omit<ContentItemEntity, 'collection' | 'id' | 'searchText' | 'updatedAt'>;
