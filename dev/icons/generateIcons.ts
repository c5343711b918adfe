import sharp from 'sharp';

const LOGO_PATH = 'assets/logo.svg';

const IOS_ICON_PATH =
  'ios/Partwise/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const IOS_ICON_PIXELS = 1024;
const IOS_LOGO_PIXELS = 704;

const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ANDROID_LAYER_DP = 108;
/** Fits inside the 66 dp circle that no launcher mask crops. */
const ANDROID_LOGO_DP = 48;

/** Returns a transparent square with the logo at its centre. */
async function renderLogo(
  canvasPixels: number,
  logoPixels: number,
): Promise<Buffer> {
  const logo = await sharp(LOGO_PATH).resize({ width: logoPixels }).toBuffer();
  return sharp({
    create: {
      width: canvasPixels,
      height: canvasPixels,
      channels: 4,
      background: 'transparent',
    },
  })
    .composite([{ input: logo }])
    .png()
    .toBuffer();
}

async function generateIcons(): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await sharp(await renderLogo(IOS_ICON_PIXELS, IOS_LOGO_PIXELS))
    .flatten({ background: 'black' })
    .toFile(IOS_ICON_PATH);

  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const layer = await renderLogo(
      ANDROID_LAYER_DP * scale,
      ANDROID_LOGO_DP * scale,
    );
    await sharp(layer).toFile(
      `android/app/src/main/res/mipmap-${density}/ic_launcher_foreground.png`,
    );
  }
}

generateIcons();
