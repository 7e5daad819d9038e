import type english from '../en/objects';

export default {} satisfies typeof english;
