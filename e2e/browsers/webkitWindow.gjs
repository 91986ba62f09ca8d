// A WebKitGTK window with its profile on disk, which WebDriver cannot give. Run by gjs.
// Each line in is a JSON command, and each line out its answer.
imports.gi.versions.Gtk = '3.0';
imports.gi.versions.WebKit2 = '4.1';
const { Gio, GLib, Gtk, WebKit2 } = imports.gi;

const ANSWER_LIMIT_MS = 60_000;

Gtk.init(null);
Gio._promisify(Gio.DataInputStream.prototype, 'read_line_async', 'read_line_finish_utf8');
Gio._promisify(Gio.Subprocess.prototype, 'wait_check_async');
Gio._promisify(
  WebKit2.WebView.prototype,
  'call_async_javascript_function',
  'call_async_javascript_function_finish',
);

const view = new WebKit2.WebView();
// Live Mode asks before a reload, and answering that dialog from gjs closes the window.
const NO_QUESTION = `addEventListener('beforeunload', (event) => event.stopImmediatePropagation(), true)`;
const { UserContentInjectedFrames: Frames, UserScriptInjectionTime: When } = WebKit2;
view
  .get_user_content_manager()
  .add_script(WebKit2.UserScript.new(NO_QUESTION, Frames.TOP_FRAME, When.START, null, null));
// The check answers a file picker from inside the page.
view.connect('run-file-chooser', () => true);
const [width, height] = ARGV.map(Number);
new Gtk.Window({ child: view, default_width: width, default_height: height }).show_all();

const xdotool = (...args) => Gio.Subprocess.new(['xdotool', ...args.map(String)], 0).wait_check_async(null);

const commands = {
  open: (url) =>
    new Promise((resolve) => {
      view.connect('load-changed', (_view, event) => event === WebKit2.LoadEvent.FINISHED && resolve());
      view.load_uri(url);
    }),
  async read(expression) {
    const body = `return JSON.stringify((await (${expression})) ?? null)`;
    const json = await view.call_async_javascript_function(body, -1, null, null, null, null);
    return JSON.parse(json.to_string());
  },
  tap: (x, y) => xdotool('mousemove', Math.round(x), Math.round(y), 'click', 1),
  type: (text) => xdotool('type', text),
};

const failLater = (name) =>
  new Promise((_, reject) => setTimeout(() => reject(new Error(`No answer to ${name}`)), ANSWER_LIMIT_MS));

async function serve() {
  const input = new Gio.DataInputStream({ base_stream: new Gio.UnixInputStream({ fd: 0 }) });
  for (;;) {
    const [line] = await input.read_line_async(GLib.PRIORITY_DEFAULT, null);
    if (line === null) return Gtk.main_quit();
    const [name, ...args] = JSON.parse(line);
    const answer = await Promise.race([commands[name](...args), failLater(name)]).then(
      (value) => ({ value }),
      (error) => ({ error: error.message }),
    );
    print(JSON.stringify(answer));
  }
}

serve().catch(logError);
Gtk.main();
