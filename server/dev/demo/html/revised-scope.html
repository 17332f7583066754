<div dir="ltr">
  <p>Hi Mara,</p>
  <p>
    The board signed off on phase 2, packaging included. Can you send a revised quote by Friday?
    Could we start on 1 February?
  </p>
  <p>Priya</p>
  <img src="https://track.lumen.example/open/4c1e9a.gif" width="1" height="1" alt="" />
</div>
<div class="gmail_quote">
  <div class="gmail_attr">On Thursday, Mara Keller &lt;mara@studio.example&gt; wrote:</div>
  <blockquote class="gmail_quote" style="margin: 0; padding-left: 12px; border-left: 1px solid #ccc">
    <p>Hi Priya,</p>
    <p>
      Here is the first outline of phase 2, with packaging as an option. It covers the full
      identity, the guidelines and six weeks of rollout support.
    </p>
    <p>Good luck with the board!</p>
    <p>Warmly,<br />Mara</p>
  </blockquote>
</div>
