import type english from '../en/export';

export default {} satisfies typeof english;
