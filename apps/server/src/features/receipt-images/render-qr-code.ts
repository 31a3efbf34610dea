import QRCode from 'qrcode';

/** Returns SVG markup, `size` pixels square. The layout around it supplies the quiet zone. */
export function renderQrCode(url: string, size: number): Promise<string> {
  return QRCode.toString(url, { type: 'svg', width: size, margin: 0 });
}
