import type english from '../en/budget';

export default {} satisfies typeof english;
