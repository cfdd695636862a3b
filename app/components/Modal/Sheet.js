import ConfirmHost from './ConfirmHost';
import SheetFrame from './SheetFrame';

/**
 * A bottom sheet with a `title`, a scrolling body and an optional fixed `footer`. Its children are mounted
 * only while it is `visible`. Use `padded={false}` for ListRows, and `scrollable={false}` for a virtualized list.
 */
export default function Sheet({ visible, ...frameProps }) {
  return visible ? <SheetFrame overlay={<ConfirmHost isNested />} {...frameProps} /> : null;
}
