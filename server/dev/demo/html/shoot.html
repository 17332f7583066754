<p>Hi Mara,</p>
<p>The first two edits for Lumen are ready. This one is my favourite for the brand launch:</p>
<p>
  <img
    src="cid:Still-life-03.png"
    width="480"
    style="max-width: 100%; border-radius: 8px"
    alt="A green bottle, a cream jar and an orange in front of a peach arch"
  />
</p>
<p>The cooler version is attached. The print files follow once the retouching is done.</p>
<p>Cheers,<br />Leo</p>
