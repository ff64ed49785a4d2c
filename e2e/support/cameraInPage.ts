/** Runs in the page, so it can use nothing from outside itself. Replaces the camera with a canvas. */
export function installCamera(kind) {
  if (!navigator.mediaDevices) return;
  const canvas = document.createElement('canvas');
  const tracks = [];
  let symbols = [];

  const isOn = () => tracks.some(track => track.readyState === 'live');

  /** The frame takes the shape of the app's viewfinder, so that all of it is in view. */
  function fitViewfinder() {
    const video = [...document.querySelectorAll('video')].find(
      ({ clientWidth, clientHeight }) => clientWidth && clientHeight,
    );
    const width = video?.clientWidth ?? innerWidth;
    const height = video?.clientHeight ?? innerHeight;
    const scale = 900 / Math.sqrt(width * height);
    canvas.width = 2 * Math.round((width * scale) / 2);
    canvas.height = 2 * Math.round((height * scale) / 2);
  }

  function drawSymbol(pen, { width, height, modules, isBars }, cell) {
    const room = isBars ? cell.width : Math.min(cell.width, cell.height);
    const size = Math.max(1, Math.min(8, Math.floor(room / (width + 6))));
    const tall = isBars ? Math.round(Math.min(90, cell.height * 0.6)) : size;
    const left = Math.round(cell.x - (width * size) / 2);
    const top = Math.round(cell.y - (height * tall) / 2);
    for (let y = 0; y < height; y++)
      for (let x = 0; x < width; x++)
        if (modules[y * width + x] === 0)
          pen.fillRect(left + x * size, top + y * tall, size, tall);
  }

  function draw() {
    fitViewfinder();
    const pen = canvas.getContext('2d');
    pen.fillStyle = '#e8e8e8';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.fillStyle = '#111';

    const hasBars = symbols.some(symbol => symbol.isBars);
    const columns = hasBars ? 1 : Math.ceil(Math.sqrt(symbols.length));
    const rows = Math.ceil(symbols.length / columns);
    const share = symbols.length > 4 ? 0.9 : 0.55;
    const side = Math.min(canvas.width, canvas.height) * share;
    const width = hasBars ? canvas.width * 0.9 : side / columns;
    const height = side / Math.max(rows, columns);
    symbols.forEach((symbol, index) =>
      drawSymbol(pen, symbol, {
        width,
        height,
        x: canvas.width / 2 + ((index % columns) - (columns - 1) / 2) * width,
        y:
          canvas.height / 2 +
          (Math.floor(index / columns) - (rows - 1) / 2) * height,
      }),
    );
  }

  navigator.mediaDevices.getUserMedia = async () => {
    if (kind === 'denied') throw new DOMException('', 'NotAllowedError');
    if (kind === 'absent') throw new DOMException('', 'NotFoundError');
    draw();
    const stream = canvas.captureStream();
    tracks.push(...stream.getTracks());
    return stream;
  };
  // A canvas gives a frame only when it is drawn on.
  setInterval(() => isOn() && draw(), 100);

  const testCamera = {
    framesTaken: 0,
    isOn,
    show(shown) {
      symbols = shown;
      draw();
    },
  };
  const takePicture = window.createImageBitmap.bind(window);
  Object.assign(window, {
    testCamera,
    createImageBitmap(source, ...rest) {
      if (source instanceof HTMLVideoElement) testCamera.framesTaken++;
      return takePicture(source, ...rest);
    },
  });
}
