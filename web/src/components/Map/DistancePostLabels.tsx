import type { DistancePost } from '@waypost/common';
import type { ReactElement } from 'react';

import { MapLabels } from './MapLabels';
import classes from './style.module.css';

const MIN_POST_ZOOM = 12;

/** Where labels would overlap, those of the earlier `posts` stay. */
export function DistancePostLabels({ posts }: { posts: DistancePost[] }): ReactElement {
    const labels = posts.map((post) => ({ ...post, text: post.id }));
    return <MapLabels labels={labels} minZoom={MIN_POST_ZOOM} className={classes.postLabel} />;
}
