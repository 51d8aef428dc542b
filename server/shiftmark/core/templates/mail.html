<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f5f6f8; color: #18181b">
    <div dir="{{ direction }}" style="max-width: 480px; margin: 0 auto; font: 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere">
      <p style="margin: 0 0 20px">
        <span style="padding: 8px 14px; border-radius: 12px; background: #dbee69; font-weight: 800">Shiftmark</span>
      </p>
      <div style="padding: 28px 28px 12px; border-radius: 20px; background: #ffffff">
        <h1 style="margin: 0 0 16px; font-size: 24px; line-height: 1.25">{{ heading }}</h1>
        <p style="margin: 0 0 16px">{{ instruction }}</p>
        <p dir="ltr" style="margin: 0 0 16px; padding: 16px; border-radius: 16px; background: #ebecef; font-size: 24px; font-weight: 800; text-align: center">{{ highlight }}</p>
      </div>
      <p style="margin: 16px 28px 0; color: #65656e; font-size: 13px">{{ footer }}</p>
    </div>
  </body>
</html>
