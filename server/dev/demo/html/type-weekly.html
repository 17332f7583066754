<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Type Weekly</title>
  </head>
  <body style="margin: 0; background: #efe8da">
    <div style="display: none">Open for this week’s specimens.</div>
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 600px; background: #fbf7ee; color: #1f1b16; font-family: Georgia, serif">
      <tbody>
        <tr>
          <td style="padding: 22px 24px; font-size: 24px; font-weight: bold">Type Weekly</td>
          <td align="right" style="padding: 22px 24px 22px 0; color: #b23a1b; font: bold 12px Helvetica, Arial, sans-serif; letter-spacing: 2px; text-transform: uppercase">№ 212</td>
        </tr>
        <tr>
          <td colspan="2" style="padding: 36px 24px 32px; background: #17352e; color: #fbf7ee">
            <div style="line-height: 96px; white-space: nowrap">
              <span style="font-size: 28px; color: #7fa99b">a</span>
              <span style="font-size: 46px; color: #a9c7b4">a</span>
              <span style="font-size: 70px; color: #f3e3bd">a</span>
              <span style="font-size: 98px; color: #f2b857; font-style: italic">a</span>
              <span style="font-size: 124px; color: #f0764b; font-weight: bold">a</span>
            </div>
            <h1 style="margin: 20px 0 10px; font-size: 32px; line-height: 36px; font-weight: normal">Variable fonts in print</h1>
            <p style="margin: 0; font-size: 17px; line-height: 25px; color: #d5e3d6">Three new families and a guide to optical sizes.</p>
          </td>
        </tr>
        <tr>
          <td colspan="2" style="padding: 28px 24px; font-size: 17px; line-height: 27px">
            <p style="margin: 0 0 10px; color: #b23a1b; font: bold 12px Helvetica, Arial, sans-serif; letter-spacing: 2px; text-transform: uppercase">The guide</p>
            <p style="margin: 0 0 22px">
              Punchcutters drew every size by hand: sturdy for footnotes, fine for titles. One slider
              now brings that craft back. We printed the same page on four papers to see where it matters.
            </p>
            <a href="https://typeweekly.example/212/optical-sizes" style="display: inline-block; padding: 14px 22px; background: #b23a1b; color: #ffffff; font: bold 15px Helvetica, Arial, sans-serif; text-decoration: none">Read the guide</a>
          </td>
        </tr>
        <tr>
          <td colspan="2" style="padding: 26px 24px 10px; border-top: 1px solid #e0d6c2">
            <p style="margin: 0 0 18px; color: #b23a1b; font: bold 12px Helvetica, Arial, sans-serif; letter-spacing: 2px; text-transform: uppercase">New this week</p>
            <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
              <tr>
                <td width="84" valign="top" style="padding-bottom: 18px">
                  <div style="width: 68px; line-height: 68px; text-align: center; font-size: 34px; background: #f2b857; color: #1f1b16; font-style: italic">Qu</div>
                </td>
                <td valign="top" style="padding-bottom: 18px">
                  <h3 style="margin: 0 0 4px; font-size: 19px">Marram Text</h3>
                  <p style="margin: 0; font-size: 15px; line-height: 22px; color: #5b5348">A book face with soft serifs that holds up at 7 points.</p>
                </td>
              </tr>
              <tr>
                <td width="84" valign="top" style="padding-bottom: 18px">
                  <div style="width: 68px; line-height: 68px; text-align: center; font-size: 34px; background: #17352e; color: #fbf7ee; font-family: Helvetica, Arial, sans-serif; font-weight: bold">Rg</div>
                </td>
                <td valign="top" style="padding-bottom: 18px">
                  <h3 style="margin: 0 0 4px; font-size: 19px">Fjord Sans</h3>
                  <p style="margin: 0; font-size: 15px; line-height: 22px; color: #5b5348">Nine weights and a width axis, drawn for signs.</p>
                </td>
              </tr>
              <tr>
                <td width="84" valign="top" style="padding-bottom: 18px">
                  <div style="width: 68px; line-height: 68px; text-align: center; font-size: 34px; background: #f3d9cc; color: #8f2d13; font-family: 'Courier New', monospace">&amp;</div>
                </td>
                <td valign="top" style="padding-bottom: 18px">
                  <h3 style="margin: 0 0 4px; font-size: 19px">Ledger Mono</h3>
                  <p style="margin: 0; font-size: 15px; line-height: 22px; color: #5b5348">Warm, even figures for tables and invoices.</p>
                </td>
              </tr>
            </table>
          </td>
        </tr>
        <tr>
          <td colspan="2" align="center" style="padding: 24px; background: #efe8da; color: #5b5348; font: 13px/20px Helvetica, Arial, sans-serif">
            Type Weekly, 12 Foundry Lane<br />
            <a href="https://typeweekly.example/unsubscribe/8f3a2c" style="color: #5b5348">Unsubscribe</a>
            <img src="https://track.typeweekly.example/open/8f3a2c.gif" width="1" height="1" alt="" />
          </td>
        </tr>
      </tbody>
    </table>
  </body>
</html>
