import sharp from 'sharp';
import { colors } from '../src/theme/tokens';

// Run with `npx tsx scripts/draw-icons.ts` after changing the mark. Android masks its margin away; iOS gets it cropped.
const MARK = 'assets/mark.svg';

void sharp(MARK).resize(1024).png().toFile('assets/mark.png');
void sharp(MARK, { density: 144 })
  .extract({ left: 272, top: 272, width: 1504, height: 1504 })
  .resize(1024)
  .flatten({ background: colors.page })
  .png()
  .toFile('assets/icon.png');
// Android's status bar draws only the shape, at 24 points, so it gets no margin.
void sharp(MARK)
  .extract({ left: 256, top: 256, width: 512, height: 512 })
  .resize(96)
  .png()
  .toFile('assets/notification.png');
