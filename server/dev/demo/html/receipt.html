<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 16px; background: #eef2ee; color: #1d2a22; font: 15px/22px Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 28px 24px; background: #ffffff; border-top: 6px solid #2f6b4a; border-radius: 8px">
      <p style="margin: 0 0 24px; color: #2f6b4a; font: italic 22px Georgia, serif">Paper &amp; Pine</p>
      <h1 style="margin: 0 0 8px; font-size: 34px; line-height: 40px">€46.50</h1>
      <p style="margin: 0 0 16px; color: #55635a">You paid €46.50 for order 5821.</p>
      <table width="100%" cellpadding="0" cellspacing="0">
        <tr>
          <td style="padding: 12px 0; border-bottom: 1px solid #e4e9e4">Dot-grid notebook, A5 × 2</td>
          <td align="right" style="padding: 12px 0; border-bottom: 1px solid #e4e9e4">€28.00</td>
        </tr>
        <tr>
          <td style="padding: 12px 0; border-bottom: 1px solid #e4e9e4">Brush pens, set of 6</td>
          <td align="right" style="padding: 12px 0; border-bottom: 1px solid #e4e9e4">€14.00</td>
        </tr>
        <tr>
          <td style="padding: 12px 0; border-bottom: 1px solid #e4e9e4">Shipping</td>
          <td align="right" style="padding: 12px 0; border-bottom: 1px solid #e4e9e4">€4.50</td>
        </tr>
        <tr style="font-weight: bold">
          <td style="padding: 14px 0">Total</td>
          <td align="right" style="padding: 14px 0">€46.50</td>
        </tr>
      </table>
      <p style="margin: 8px 0 0; color: #55635a; font-size: 13px">
        Charged to the card ending in 4417. Includes €7.42 VAT.
        <a href="https://paperandpine.example/orders/5821" style="color: #2f6b4a">View your order</a>
      </p>
    </div>
  </body>
</html>
