"""Subjects and bodies of account emails."""

from pennyglow.accounts.models import EmailCodePurpose

CODE_INSTRUCTIONS = {
    EmailCodePurpose.SIGN_UP: "Type it into the app to finish creating your account.",
    EmailCodePurpose.CONSENT: (
        "By typing it into the app, you confirm that you are the parent or guardian and agree "
        "that Pennyglow may keep your children's information as the privacy notice describes."
    ),
}

EXISTING_ACCOUNT = (
    "You already have a Pennyglow account",
    "Someone tried to create a Pennyglow account with this address, but you already have one.\n\n"
    "Open the app and sign in, or choose “Forgot password?”. If it wasn’t you, there is nothing "
    "you need to do.",
)

CONSENT_CONFIRMATION = (
    "Your consent for Pennyglow",
    "Yesterday you agreed that your children may use Pennyglow.\n\n"
    "You can withdraw your consent at any time: open Settings, then Privacy and data, then "
    "Withdraw consent. Your children are signed out straight away, and you can export or delete "
    "their information on the same screen.",
)


def render_code_email(purpose: EmailCodePurpose, code: str) -> tuple[str, str]:
    return (
        f"{code} is your Pennyglow code",
        f"Your code is {code}\n\n{CODE_INSTRUCTIONS[purpose]}\n\n"
        "It works once, for 30 minutes. If you didn’t ask for it, you can ignore this email.",
    )
